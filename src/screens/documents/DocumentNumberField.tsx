import { useState, type ReactNode } from "react";

import { IconButton } from "../../components/controls/IconButton";
import { TextField, type TextFieldProps } from "../../components/forms/TextField";
import { maskDocumentNumber } from "../../domain/documents/documentNumber";
import { useI18n } from "../../i18n/I18nContext";

type DocumentNumberFieldProps = Omit<TextFieldProps, "label"> & { value: string };

/** A number that is already there stays masked, and read-only, until the user asks to see it. */
export function DocumentNumberField({ value, ...fieldProps }: DocumentNumberFieldProps): ReactNode {
  const { t } = useI18n();
  const [isMasked, setIsMasked] = useState(value !== "");
  const action = isMasked ? "show" : "hide";
  return (
    <TextField
      {...fieldProps}
      label={t("documents.editor.number")}
      value={isMasked ? maskDocumentNumber(value) : value}
      readOnly={isMasked}
      autoCapitalize="characters"
      autoCorrect={false}
      autoComplete="off"
      spellCheck={false}
      enterKeyHint="done"
      trailing={
        value !== "" && (
          <IconButton
            icon={isMasked ? "eye-outline" : "eye-off-outline"}
            color="primary"
            label={t(`documents.editor.${action}`)}
            accessibleName={t(`documents.editor.${action}Number`)}
            onPress={() => setIsMasked(!isMasked)}
          />
        )
      }
    />
  );
}
