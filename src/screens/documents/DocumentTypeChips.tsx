import type { ReactNode } from "react";

import { Chip, ChipGroup } from "../../components/controls/Chip";
import { DOCUMENT_TYPES, type DocumentType } from "../../domain/documents/document";
import { useI18n } from "../../i18n/I18nContext";
import { DOCUMENT_TYPE_ICONS } from "./documentAppearance";

interface DocumentTypeChipsProps {
  value: DocumentType;
  onChange: (type: DocumentType) => void;
}

export function DocumentTypeChips({ value, onChange }: DocumentTypeChipsProps): ReactNode {
  const { t } = useI18n();
  return (
    <ChipGroup radioGroupLabel={t("documents.editor.type")}>
      {DOCUMENT_TYPES.map((type) => (
        <Chip
          key={type}
          role="radio"
          icon={DOCUMENT_TYPE_ICONS[type]}
          label={t(`documents.types.${type}`)}
          isSelected={type === value}
          onPress={() => onChange(type)}
        />
      ))}
    </ChipGroup>
  );
}
