import debounce from "lodash.debounce";
import { useCallback, useEffect, useMemo, useState } from "react";

import type { ListSection } from "../../components/lists/GroupedList";
import type { ShoppingItem } from "../../domain/shopping/shoppingList";
import { useI18n } from "../../i18n/I18nContext";

const MOVE_DELAY_MS = 1000;
const NO_PINS: ReadonlyMap<string, boolean> = new Map();

interface ItemSections {
  sections: ListSection<ShoppingItem>[];
  /** Keeps `item` in its present section until the user pauses. Call it before the item is toggled. */
  pinItem: (item: ShoppingItem) => void;
  /** Restarts the wait for a pause. */
  postponeMove: () => void;
}

/** Splits `items` into unchecked and checked. A toggled item moves late, so that no row shifts under a finger. */
export function useItemSections(items: readonly ShoppingItem[]): ItemSections {
  const { t } = useI18n();
  const [wasCheckedById, setWasCheckedById] = useState(NO_PINS);
  const postponeMove = useMemo(() => debounce(() => setWasCheckedById(NO_PINS), MOVE_DELAY_MS), []);
  useEffect(() => postponeMove.cancel, [postponeMove]);

  const pinItem = useCallback(
    ({ id, checked }: ShoppingItem) => {
      setWasCheckedById((current) => (current.has(id) ? current : new Map(current).set(id, checked)));
      postponeMove();
    },
    [postponeMove],
  );

  const sections = useMemo(() => {
    const neededItems: ShoppingItem[] = [];
    const basketItems: ShoppingItem[] = [];
    for (const item of items) {
      ((wasCheckedById.get(item.id) ?? item.checked) ? basketItems : neededItems).push(item);
    }
    const title = t(neededItems.length > 0 ? "shopping.inBasket" : "shopping.allInBasket");
    return [
      { key: "needed", items: neededItems },
      { key: "basket", label: { title, detail: String(basketItems.length) }, items: basketItems },
    ];
  }, [items, t, wasCheckedById]);

  return { sections, pinItem, postponeMove };
}
