import type { Collections } from "../collections";
import type { PersonalDocument } from "../documents/document";
import { filterReceiptsByText } from "../receipts/receiptFilter";
import { filterByName } from "../shopping/shoppingList";
import type { Task } from "../tasks/task";
import { createTextFilter } from "./textFilter";

export type SearchableRecords = Pick<Collections, "tasks" | "lists" | "items" | "receipts" | "documents">;

const filterTasks = createTextFilter<Task>((task) => [task.title, task.notes]);
const filterDocuments = createTextFilter<PersonalDocument>(({ title, note, number }) => [
  title,
  note,
  number,
  number?.replace(/[\s.-]/g, ""),
]);

/** Returns the records that contain `query`, in the order of their own screens, with open tasks first. A blank one finds none. */
export function searchRecords(records: SearchableRecords, query: string): SearchableRecords {
  if (query.trim() === "") {
    return { tasks: [], lists: [], items: [], receipts: [], documents: [] };
  }
  const tasks = filterTasks(records.tasks, query);
  return {
    tasks: tasks
      .filter((task) => task.status === "open")
      .concat(tasks.filter((task) => task.status === "done").reverse()),
    lists: filterByName(records.lists, query),
    items: filterByName(records.items, query),
    receipts: filterReceiptsByText(records.receipts, query),
    documents: filterDocuments(records.documents, query),
  };
}
