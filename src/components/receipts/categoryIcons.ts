import type { ReceiptCategory } from "../../domain/receipts/receipt";
import type { IconName } from "../Icon";

export const RECEIPT_CATEGORY_ICONS: Record<ReceiptCategory, IconName> = {
  food: "restaurant-outline",
  household: "home-outline",
  clothing: "shirt-outline",
  electronics: "tv-outline",
  health: "medkit-outline",
  transport: "bus-outline",
  leisure: "game-controller-outline",
  other: "pricetag-outline",
};
