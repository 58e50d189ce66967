import { normalizeForSearch } from "../text";
import type { Receipt } from "./receipt";

const MAX_SUGGESTIONS = 3;

/** The latest receipt of each shop, newest first, keyed by the shop's normalised name. */
export type ShopIndex = ReadonlyMap<string, Receipt>;

export function createShopIndex(receipts: readonly Receipt[]): ShopIndex {
  const index = new Map<string, Receipt>();
  const seenNames = new Set<string>();
  for (const receipt of receipts) {
    if (!seenNames.has(receipt.shop)) {
      seenNames.add(receipt.shop);
      const key = normalizeForSearch(receipt.shop);
      index.set(key, index.get(key) ?? receipt);
    }
  }
  return index;
}

export function findLatestReceipt(index: ShopIndex, shop: string): Receipt | undefined {
  return index.get(normalizeForSearch(shop));
}

/** Returns the latest receipts of the recent shops with a word that starts with `text`, unless `text` is a whole name. */
export function suggestShops(index: ShopIndex, text: string): Receipt[] {
  const prefix = normalizeForSearch(text);
  if (index.has(prefix)) {
    return [];
  }
  const suggestions = [];
  for (const [name, receipt] of index) {
    if (name.startsWith(prefix) || name.includes(` ${prefix}`)) {
      suggestions.push(receipt);
    }
    if (suggestions.length === MAX_SUGGESTIONS) {
      break;
    }
  }
  return suggestions;
}
