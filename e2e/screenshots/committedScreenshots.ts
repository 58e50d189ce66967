/** Each file in `screenshots/`, with the captures that it shows side by side as `<module>/<scene>.<variant>`. */
export const COMMITTED_SCREENSHOTS: Record<string, string[]> = {
  "overview.png": ["home/overview.light", "tasks/list.light", "shopping/list.light", "spending/tab.light"],
  "home.png": ["home/overview.light", "home/overview.dark", "home/overview.simple"],
  "tasks.png": ["tasks/list.light", "tasks/editor-new.light", "tasks/which-dose.light"],
  "shopping.png": ["shopping/lists.light", "shopping/list.light", "shopping/menu.light"],
  "receipts.png": ["receipts/list.light", "spending/category.light", "spending/over-budget.light"],
  "documents.png": ["documents/list.light", "documents/renewal.light", "documents/locked.dark"],
  "settings.png": ["firstRun/language.light", "firstRun/mode.light", "settings/colours.light"],
  "backup.png": ["backup/settings.light", "backup/destination.light", "backup/first-run.light"],
};
