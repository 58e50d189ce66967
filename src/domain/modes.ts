import type { Mode } from "./settings";

export type Module = "tasks" | "shopping" | "receipts" | "documents";

const MODULES_BY_MODE: Record<Mode, readonly Module[]> = {
  student: ["tasks", "shopping", "receipts"],
  everyday: ["tasks", "shopping", "receipts", "documents"],
  simple: ["tasks", "shopping"],
};

/** A mode only hides modules: their records and reminders stay. */
export function isModuleVisible(mode: Mode, module: Module): boolean {
  return MODULES_BY_MODE[mode].includes(module);
}
