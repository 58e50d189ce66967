import { useNavigation } from "@react-navigation/native";
import { memo, type ReactNode } from "react";

import { Row } from "../../components/lists/Row";
import type { ShoppingItem } from "../../domain/shopping/shoppingList";
import { useAppSelector } from "../../hooks/storeHooks";
import { useI18n } from "../../i18n/I18nContext";
import { selectList } from "../../store/shopping/selectors";
import { formatItemQuantity } from "../shopping/formatItemQuantity";

/** Names the item's list, and opens that list at the item. */
export const ItemResultRow = memo(function ItemResultRow({ item }: { item: ShoppingItem }): ReactNode {
  const navigation = useNavigation();
  const i18n = useI18n();
  const listName = useAppSelector((state) => selectList(state, item.listId)?.name);
  return (
    <Row
      icon="basket-outline"
      label={item.name}
      value={formatItemQuantity(i18n, item)}
      description={[listName, item.checked && i18n.t("shopping.inBasket")].filter(Boolean).join(" · ")}
      onPress={() => navigation.navigate("ShoppingList", { listId: item.listId, itemId: item.id })}
    />
  );
});
