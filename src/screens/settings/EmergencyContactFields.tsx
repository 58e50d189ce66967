import type { ReactNode } from "react";

import { TextField } from "../../components/forms/TextField";
import type { Form } from "../../hooks/useForm";
import { useI18n } from "../../i18n/I18nContext";
import type { ContactDraft } from "./contactDraft";

interface EmergencyContactFieldsProps {
  form: Form<ContactDraft>;
  onSubmit: () => void;
}

export function EmergencyContactFields({ form, onSubmit }: EmergencyContactFieldsProps): ReactNode {
  const { t } = useI18n();
  return (
    <>
      <TextField
        label={t("settings.contact.name")}
        {...form.bindTextField("name")}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.focusField("phone")}
      />
      <TextField
        label={t("settings.contact.phone")}
        {...form.bindTextField("phone")}
        inputMode="tel"
        enterKeyHint="done"
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
