import type { ReactNode } from "react";

import { TextField } from "../../components/forms/TextField";
import { MAX_LIST_NAME_LENGTH } from "../../domain/shopping/shoppingList";
import { collapseWhitespace } from "../../domain/text";
import { useForm } from "../../hooks/useForm";
import { getTextError } from "../../i18n/fieldMessages";
import { useI18n } from "../../i18n/I18nContext";
import { FormSheet } from "../shared/FormSheet";

interface ListNameSheetProps {
  /** Absent for a new list. */
  currentName?: string;
  /** Resolves to whether `name` was stored. */
  saveName: (name: string) => Promise<boolean>;
}

export function ListNameSheet({ currentName, saveName }: ListNameSheetProps): ReactNode {
  const { t } = useI18n();
  const isNewList = currentName === undefined;
  const form = useForm({
    createDraft: () => ({ name: currentName ?? "" }),
    parseDraft: (draft) => {
      const error = getTextError(t, draft.name, {
        maxLength: MAX_LIST_NAME_LENGTH,
        requiredMessage: t("shopping.listForm.nameRequired"),
      });
      return error === undefined ? { value: collapseWhitespace(draft.name) } : { errors: { name: error } };
    },
    save: saveName,
  });

  return (
    <FormSheet
      title={t(isNewList ? "shopping.newList" : "shopping.menu.rename")}
      saveLabel={t(isNewList ? "shopping.listForm.create" : "common.save")}
      form={form}
    >
      {(submit) => (
        <TextField
          label={t("shopping.listForm.name")}
          {...form.bindTextField("name")}
          autoFocus
          enterKeyHint="done"
          submitBehavior="submit"
          onSubmitEditing={submit}
        />
      )}
    </FormSheet>
  );
}
