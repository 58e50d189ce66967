import type { IconName } from "../../components/Icon";
import type { ReceiptCategory } from "../../domain/receipts/receipt";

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
