import type { ReactNode } from "react";

import { Button } from "../../components/controls/Button";
import { Hint } from "../../components/feedback/Hint";
import { AmountField } from "../../components/money/AmountField";
import { useCloseOverlay } from "../../components/overlays/OverlayHost";
import type { Money } from "../../domain/money/money";
import { formatAmountInput } from "../../domain/money/numberInput";
import { useAppDispatch, useAppSelector } from "../../hooks/storeHooks";
import { useForm } from "../../hooks/useForm";
import { useI18n } from "../../i18n/I18nContext";
import { updateSettings } from "../../store/core/actions";
import { selectDefaultCurrency } from "../../store/core/selectors";
import { commitAction } from "../../store/core/thunks";
import { FormSheet } from "../shared/FormSheet";
import { type BudgetDraft, parseBudgetDraft } from "./budgetDraft";

export function BudgetSheet({ budget }: { budget?: Money }): ReactNode {
  const dispatch = useAppDispatch();
  const close = useCloseOverlay();
  const i18n = useI18n();
  const { t, language } = i18n;
  const defaultCurrency = useAppSelector(selectDefaultCurrency);
  const saveBudget = (monthlyBudget: Money | undefined): Promise<boolean> =>
    dispatch(commitAction(updateSettings({ monthlyBudget })));
  const form = useForm<BudgetDraft, Money>({
    createDraft: () => ({
      amount: budget ? formatAmountInput(budget, language) : "",
      currency: budget?.currency ?? defaultCurrency,
    }),
    parseDraft: (draft) => parseBudgetDraft(draft, i18n),
    save: saveBudget,
  });

  return (
    <FormSheet title={t("spending.budget.title")} saveLabel={t("common.save")} form={form}>
      {(submit) => (
        <>
          <AmountField
            {...form.bindTextField("amount")}
            currency={form.draft.currency}
            onChangeCurrency={(currency) => form.updateDraft({ currency })}
            autoFocus={!budget}
            onSubmitEditing={submit}
          />
          <Hint icon="information-circle-outline" text={t("spending.budget.explanation")} />
          {budget && (
            <Button
              variant="text"
              label={t("spending.budget.remove")}
              onPress={() => void saveBudget(undefined).then((isStored) => isStored && close())}
            />
          )}
        </>
      )}
    </FormSheet>
  );
}
