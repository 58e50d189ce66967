import { shallowEqual } from "react-redux";

import { useAppSelector } from "../../hooks/storeHooks";
import { useI18n } from "../../i18n/I18nContext";
import { selectListProgress } from "../../store/shopping/selectors";

interface ProgressDisplay {
  hasItems: boolean;
  fraction: number;
  /** "3/8" */
  text: string;
  /** "3 of 8 ticked", for a screen reader. */
  description: string;
}

export function useListProgress(listId: string): ProgressDisplay {
  const { t } = useI18n();
  const { checkedCount, itemCount } = useAppSelector(
    (state) => selectListProgress(state, listId),
    shallowEqual,
  );
  return {
    hasItems: itemCount > 0,
    fraction: itemCount === 0 ? 0 : checkedCount / itemCount,
    text: `${checkedCount}/${itemCount}`,
    description: t("shopping.progress", { checkedCount, itemCount }),
  };
}
