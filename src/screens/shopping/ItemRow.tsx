import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { CheckMark } from "../../components/controls/CheckMark";
import { Touchable } from "../../components/controls/Touchable";
import type { ShoppingItem } from "../../domain/shopping/shoppingList";
import { useI18n } from "../../i18n/I18nContext";
import { useTheme } from "../../theme/ThemeContext";
import { SPACING } from "../../theme/tokens";
import { formatItemQuantity } from "./formatItemQuantity";
import { RowWithAction } from "./RowWithAction";

interface ItemRowProps {
  item: ShoppingItem;
  onToggle: (item: ShoppingItem) => void;
  onEdit: (item: ShoppingItem) => void;
}

export const ItemRow = memo(function ItemRow({ item, onToggle, onEdit }: ItemRowProps): ReactNode {
  const i18n = useI18n();
  const { isSimple } = useTheme();
  const quantityText = formatItemQuantity(i18n, item);
  return (
    <RowWithAction
      action={{
        label: i18n.t("common.edit"),
        accessibleName: i18n.t("shopping.itemForm.openFor", { name: item.name }),
        onPress: () => onEdit(item),
      }}
    >
      <Touchable
        role="checkbox"
        aria-label={`${item.name}, ${quantityText}`}
        aria-checked={item.checked}
        onPress={() => onToggle(item)}
        style={styles.row}
      >
        {/* The key stops a recycled row from animating from the state of its previous item. */}
        <CheckMark key={item.id} isChecked={item.checked} />
        <View style={[styles.texts, !isSimple && styles.sideBySide]}>
          {/* The weight stays the same, so that a toggle never rewraps the name and moves the rows below. */}
          <AppText
            variant="bodyStrong"
            color={item.checked ? "textMuted" : "text"}
            style={[styles.text, item.checked && styles.checkedName]}
          >
            {item.name}
          </AppText>
          <AppText color="textMuted" style={styles.text}>
            {quantityText}
          </AppText>
        </View>
      </Touchable>
    </RowWithAction>
  );
});

const styles = StyleSheet.create({
  row: { gap: 14, paddingLeft: SPACING.lg, paddingRight: SPACING.xs, paddingVertical: 14 },
  texts: { flex: 1 },
  sideBySide: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: SPACING.md,
  },
  text: { flexShrink: 1 },
  checkedName: { textDecorationLine: "line-through" },
});
