import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Chip } from "../../components/controls/Chip";
import { ChipRow } from "../../components/controls/ChipRow";
import type { Receipt } from "../../domain/receipts/receipt";
import { useI18n } from "../../i18n/I18nContext";
import { SPACING } from "../../theme/tokens";

interface ShopSuggestionsProps {
  /** The latest receipt of each suggested shop. */
  receipts: readonly Receipt[];
  onSelect: (fields: Pick<Receipt, "shop" | "category">) => void;
}

export function ShopSuggestions({ receipts, onSelect }: ShopSuggestionsProps): ReactNode {
  const { t } = useI18n();
  if (receipts.length === 0) {
    return null;
  }
  return (
    <ChipRow style={styles.row}>
      {receipts.map(({ id, shop, category }) => (
        <Chip
          key={id}
          icon="time-outline"
          label={shop}
          accessibleName={t("receipts.useShop", { shop })}
          onPress={() => onSelect({ shop, category })}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: -SPACING.sm },
});
