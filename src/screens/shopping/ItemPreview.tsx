import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "../../components/AppText";
import type { ShoppingItem } from "../../domain/shopping/shoppingList";
import { useAppSelector } from "../../hooks/storeHooks";
import type { Translate } from "../../i18n/createTranslate";
import { useI18n } from "../../i18n/I18nContext";
import { selectListItems } from "../../store/shopping/selectors";
import { SPACING } from "../../theme/tokens";

const MAX_NAME_COUNT = 3;

function describeItems(t: Translate, items: readonly ShoppingItem[]): string {
  const neededItems = items.filter((item) => !item.checked);
  if (neededItems.length === 0) {
    return t(items.length === 0 ? "shopping.noItemsYet" : "shopping.allInBasket");
  }
  const names = neededItems
    .slice(0, MAX_NAME_COUNT)
    .map((item) => item.name)
    .join(", ");
  const remainingCount = neededItems.length - MAX_NAME_COUNT;
  return remainingCount > 0 ? t("shopping.namesAndMore", { names, count: remainingCount }) : names;
}

export function ItemPreview({ listId }: { listId: string }): ReactNode {
  const { t } = useI18n();
  const text = useAppSelector((state) => describeItems(t, selectListItems(state, listId)));
  return (
    <AppText variant="detail" color="textMuted" style={styles.text}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: { marginTop: -SPACING.xs, marginBottom: SPACING.xs },
});
