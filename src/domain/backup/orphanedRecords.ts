import type { ShoppingItem } from "../shopping/shoppingList";
import type { Completion } from "../tasks/task";
import type { BackupContents } from "./backupContents";

export function findOrphanedItems({ lists, items }: BackupContents): ShoppingItem[] {
  const listIds = new Set(lists.map((list) => list.id));
  return items.filter((item) => !listIds.has(item.listId));
}

export function findOrphanedCompletions({ tasks, completions }: BackupContents): Completion[] {
  const taskIds = new Set(tasks.map((task) => task.id));
  return completions.filter((completion) => !taskIds.has(completion.taskId));
}
