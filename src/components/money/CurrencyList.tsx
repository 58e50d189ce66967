import { useMemo, useState, type ReactNode } from "react";

import { getCurrencySymbols } from "../../domain/money/currencies";
import {
  COMMON_CURRENCIES,
  createCurrencyOption,
  listCurrencyOptions,
  searchCurrencies,
  type CurrencyOption,
} from "../../domain/money/currencySearch";
import { useI18n } from "../../i18n/I18nContext";
import { SPACING } from "../../theme/tokens";
import { EmptyState } from "../feedback/EmptyState";
import { SearchField } from "../forms/SearchField";
import { GroupedList, type ListSection } from "../lists/GroupedList";
import { RadioRow } from "../lists/Row";

export interface CurrencyListProps {
  value: string;
  onChange: (currency: string) => void;
  /** Scrolls with the list, above the search field. */
  header?: ReactNode;
}

/** Every currency, searchable by name, code or symbol. It scrolls itself, so its frame needs `isList`. */
export function CurrencyList({ value, onChange, header }: CurrencyListProps): ReactNode {
  const { t, language } = useI18n();
  const [query, setQuery] = useState("");
  // Follows `value` only when the query changes, so that a row never moves under the finger that chose it.
  const [firstCurrency, setFirstCurrency] = useState(value);
  const allOptions = useMemo(() => listCurrencyOptions(language), [language]);

  const sections = useMemo((): ListSection<CurrencyOption>[] => {
    const suggestedCodes = new Set([firstCurrency, ...COMMON_CURRENCIES]);
    const suggestedOptions = [...suggestedCodes].map((code) => createCurrencyOption(code, language));
    const otherOptions = allOptions.filter((option) => !suggestedCodes.has(option.id));
    if (query.trim() !== "") {
      return [{ key: "results", items: searchCurrencies([...suggestedOptions, ...otherOptions], query) }];
    }
    return [
      { key: "suggested", label: { title: t("money.suggestedCurrencies") }, items: suggestedOptions },
      { key: "other", label: { title: t("money.otherCurrencies") }, items: otherOptions },
    ];
  }, [allOptions, firstCurrency, language, query, t]);

  const changeQuery = (text: string): void => {
    setQuery(text);
    setFirstCurrency(value);
  };

  return (
    <GroupedList
      sections={sections}
      dividerInset={SPACING.lg}
      renderItem={({ id, name }) => (
        <RadioRow
          label={name}
          value={[id, ...getCurrencySymbols(id).slice(0, 1)].join(" · ")}
          isSelected={id === value}
          onPress={() => onChange(id)}
        />
      )}
      header={
        <>
          {header}
          <SearchField label={t("money.searchCurrencies")} value={query} onChangeText={changeQuery} />
        </>
      }
      empty={
        <EmptyState
          illustration="search"
          title={t("money.noCurrency.title")}
          message={t("money.noCurrency.message")}
          action={{ label: t("money.noCurrency.action"), onPress: () => changeQuery("") }}
        />
      }
    />
  );
}
