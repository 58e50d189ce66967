import { useDeferredValue, useMemo, useState } from "react";

import { createShopIndex, type ShopIndex } from "../../domain/receipts/shopSuggestions";
import { useAppStore } from "../../hooks/storeHooks";
import { selectReceipts } from "../../store/receipts/selectors";

/** Enough for the suggestions that an empty field shows. */
const INITIAL_RECEIPT_COUNT = 100;

/** Indexes the receipts as they were when the editor opened: the latest for its first paint, and then all. */
export function useShopIndex(): ShopIndex {
  const store = useAppStore();
  const [receipts] = useState(() => selectReceipts(store.getState()));
  const indexedReceipts = useDeferredValue(receipts, receipts.slice(0, INITIAL_RECEIPT_COUNT));
  return useMemo(() => createShopIndex(indexedReceipts), [indexedReceipts]);
}
