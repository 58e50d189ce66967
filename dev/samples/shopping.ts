import type { Collections } from "../../src/domain/collections";
import type { Instant } from "../../src/domain/dates";
import type { ShoppingItem } from "../../src/domain/shopping/shoppingList";
import { buildItem, buildList } from "../../test/builders";

const WEEKEND_ITEMS: Partial<ShoppingItem>[] = [
  { name: "Milk", quantity: 2, unit: "l" },
  { name: "Tomatoes", quantity: 500, unit: "g" },
  { name: "Eggs", quantity: 6 },
  { name: "Olive oil" },
  { name: "Basil" },
  { name: "Bread", checked: true },
  { name: "Apples", quantity: 1.5, unit: "kg", checked: true },
  { name: "Coffee", checked: true },
];
const HARDWARE_ITEMS: Partial<ShoppingItem>[] = [
  { name: "Light bulbs", quantity: 4 },
  { name: "Picture hooks" },
  { name: "White paint", quantity: 2.5, unit: "l" },
];
/** Most often used first. */
const HISTORY_NAMES = ["Milk", "Bread", "Butter", "Bananas", "Eggs", "Rice", "Coffee", "Yoghurt", "Pasta"];

export function createSampleShopping(now: Instant): Pick<Collections, "lists" | "items" | "itemHistory"> {
  const weekendList = buildList({ name: "Weekend shop", createdAt: now });
  const hardwareList = buildList({ name: "Hardware", createdAt: now });
  return {
    lists: [weekendList, hardwareList],
    items: [
      ...WEEKEND_ITEMS.map((item) => buildItem({ ...item, listId: weekendList.id })),
      ...HARDWARE_ITEMS.map((item) => buildItem({ ...item, listId: hardwareList.id })),
    ],
    itemHistory: HISTORY_NAMES.map((name, index) => ({
      id: name.toLowerCase(),
      name,
      useCount: HISTORY_NAMES.length - index,
      lastUsedAt: now,
    })),
  };
}
