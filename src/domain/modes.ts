import type { Mode } from "./settings";

export const MODULES = ["tasks", "shopping", "receipts", "documents"] as const;

export type Module = (typeof MODULES)[number];

const MODULES_BY_MODE: Record<Mode, readonly Module[]> = {
  student: ["tasks", "shopping", "receipts"],
  everyday: MODULES,
  simple: ["tasks", "shopping"],
};

/** A mode only hides modules: their records and reminders stay. */
export function isModuleVisible(mode: Mode, module: Module): boolean {
  return MODULES_BY_MODE[mode].includes(module);
}
