import { useCallback, useMemo, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { EmptyState } from "../../components/feedback/EmptyState";
import { SearchField } from "../../components/forms/SearchField";
import { GroupedList, type ListSection } from "../../components/lists/GroupedList";
import { sumByCurrency } from "../../domain/money/money";
import type { Receipt } from "../../domain/receipts/receipt";
import { filterReceipts, type ReceiptFilter } from "../../domain/receipts/receiptFilter";
import { groupByMonth } from "../../domain/receipts/receiptMonths";
import { useAppSelector } from "../../hooks/storeHooks";
import { useDebouncedValue } from "../../hooks/useDebouncedValue";
import type { I18n } from "../../i18n/createI18n";
import { useI18n } from "../../i18n/I18nContext";
import { selectDefaultCurrency, selectToday } from "../../store/core/selectors";
import { selectReceipts } from "../../store/receipts/selectors";
import { useTheme } from "../../theme/ThemeContext";
import { SPACING } from "../../theme/tokens";
import { ExportButton } from "./ExportButton";
import { ReceiptFilterChips } from "./ReceiptFilterChips";
import { RECEIPT_ROW_INSET, ReceiptRow } from "./ReceiptRow";
import { useNewReceiptAction, useOpenReceipt } from "./useReceiptNavigation";

export function ReceiptList({ initialFilter = {} }: { initialFilter?: ReceiptFilter }): ReactNode {
  const i18n = useI18n();
  const { t } = i18n;
  const { isStacked } = useTheme();
  const openReceipt = useOpenReceipt();
  const newReceiptAction = useNewReceiptAction();
  const receipts = useAppSelector(selectReceipts);
  const defaultCurrency = useAppSelector(selectDefaultCurrency);
  const today = useAppSelector(selectToday);
  const [filter, setFilter] = useState(initialFilter);
  const [typedQuery, setTypedQuery] = useState("");
  const query = useDebouncedValue(typedQuery);

  const matches = useMemo(
    () => filterReceipts(receipts, filter, query, today),
    [filter, query, receipts, today],
  );
  const sections = useMemo(
    () => createMonthSections(matches, defaultCurrency, i18n),
    [defaultCurrency, i18n, matches],
  );
  const renderReceipt = useCallback(
    (receipt: Receipt) => <ReceiptRow receipt={receipt} today={today} onPress={openReceipt} />,
    [openReceipt, today],
  );

  const showAll = (): void => {
    setFilter({});
    setTypedQuery("");
  };

  const header = (
    <>
      <View style={styles.searchRow}>
        <View style={styles.searchField}>
          <SearchField label={t("receipts.search")} value={typedQuery} onChangeText={setTypedQuery} />
        </View>
        {matches.length > 0 && (
          <View style={styles.exportButton}>
            <ExportButton receipts={matches} />
          </View>
        )}
      </View>
      <ReceiptFilterChips filter={filter} onChange={(changes) => setFilter({ ...filter, ...changes })} />
    </>
  );
  const hasReceipts = receipts.length > 0;

  return (
    <GroupedList
      sections={sections}
      dividerInset={isStacked ? SPACING.lg : RECEIPT_ROW_INSET}
      renderItem={renderReceipt}
      header={hasReceipts && header}
      empty={
        hasReceipts ? (
          <EmptyState
            illustration="search"
            title={t("receipts.noResults.title")}
            message={t("receipts.noResults.message")}
            action={{ label: t("receipts.noResults.action"), onPress: showAll }}
          />
        ) : (
          <EmptyState
            illustration="receipts"
            title={t("receipts.empty.title")}
            message={t("receipts.empty.message")}
            action={newReceiptAction}
          />
        )
      }
    />
  );
}

function createMonthSections(
  receipts: readonly Receipt[],
  defaultCurrency: string,
  { formatDate, formatMoney }: I18n,
): ListSection<Receipt>[] {
  return groupByMonth(receipts).map(({ month, receipts: items }) => ({
    key: month,
    label: {
      title: formatDate(month, "monthYear"),
      detail: sumByCurrency(items, defaultCurrency).map(formatMoney).join(" · "),
    },
    items,
  }));
}

const styles = StyleSheet.create({
  searchRow: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  searchField: { flex: 1 },
  // Lines the icon up with the last one in the header.
  exportButton: { marginRight: -SPACING.sm },
});
