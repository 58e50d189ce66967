import type { IconName } from "../../components/Icon";
import type { Mode } from "../../domain/settings";
import type { TaskCategory } from "../../domain/tasks/task";

export const TASK_CATEGORY_ICONS: Record<TaskCategory, IconName> = {
  homework: "book-outline",
  exam: "school-outline",
  bill: "card-outline",
  medicine: "medkit-outline",
  appointment: "calendar-outline",
  home: "home-outline",
  subscription: "sync-outline",
  other: "bookmark-outline",
};

export function listCategories(mode: Mode): TaskCategory[] {
  return mode === "student"
    ? ["homework", "exam", "appointment", "subscription", "medicine", "bill", "home", "other"]
    : ["bill", "medicine", "appointment", "home", "subscription", "homework", "exam", "other"];
}
