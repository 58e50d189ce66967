import type { IconName } from "../components/Icon";
import type { Mode } from "../domain/settings";
import type { TabRoutes } from "../types/routes";

type TabName = keyof TabRoutes;

export const TABS_BY_MODE: Record<Mode, readonly TabName[]> = {
  student: ["Home", "Tasks", "Shopping", "Spending"],
  everyday: ["Home", "Tasks", "Shopping", "Receipts", "Documents"],
  simple: ["Home", "Tasks", "Shopping"],
};

export const TAB_APPEARANCE: {
  [Name in TabName]: { module: Lowercase<Name>; icon: IconName; selectedIcon: IconName };
} = {
  Home: { module: "home", icon: "home-outline", selectedIcon: "home" },
  Tasks: { module: "tasks", icon: "checkmark-circle-outline", selectedIcon: "checkmark-circle" },
  Shopping: { module: "shopping", icon: "basket-outline", selectedIcon: "basket" },
  Receipts: { module: "receipts", icon: "receipt-outline", selectedIcon: "receipt" },
  Spending: { module: "spending", icon: "stats-chart-outline", selectedIcon: "stats-chart" },
  Documents: { module: "documents", icon: "id-card-outline", selectedIcon: "id-card" },
};
