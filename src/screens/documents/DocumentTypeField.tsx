import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Chip } from "../../components/controls/Chip";
import { Card } from "../../components/layout/Card";
import { Section } from "../../components/layout/SectionLabel";
import { ChoiceRow } from "../../components/overlays/ChoiceSheet";
import { DOCUMENT_TYPES, type DocumentType } from "../../domain/documents/document";
import { useI18n } from "../../i18n/I18nContext";
import { useTheme } from "../../theme/ThemeContext";
import { SPACING } from "../../theme/tokens";
import { DOCUMENT_TYPE_ICONS } from "./documentAppearance";

interface DocumentTypeFieldProps {
  value: DocumentType;
  onChange: (type: DocumentType) => void;
  isNewDocument: boolean;
}

/** Chips, which take one tap, for a new document. Otherwise, and where they would fill the screen, one row. */
export function DocumentTypeField({ value, onChange, isNewDocument }: DocumentTypeFieldProps): ReactNode {
  const { t } = useI18n();
  const { isStacked } = useTheme();
  const label = t("documents.editor.type");
  const options = DOCUMENT_TYPES.map((type) => ({
    value: type,
    icon: DOCUMENT_TYPE_ICONS[type],
    label: t(`documents.types.${type}`),
  }));

  if (!isNewDocument || isStacked) {
    return (
      <Card>
        <ChoiceRow
          icon={DOCUMENT_TYPE_ICONS[value]}
          label={label}
          options={options}
          value={value}
          onChange={onChange}
        />
      </Card>
    );
  }
  return (
    <Section title={label}>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {options.map(({ value: type, ...text }) => (
          <View key={type} style={styles.cell}>
            <Chip {...text} role="radio" isSelected={type === value} onPress={() => onChange(type)} />
          </View>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", marginHorizontal: -SPACING.xs, marginTop: -SPACING.xs },
  // A minimum, so that a long label widens its cell and is not broken.
  cell: { minWidth: "50%", maxWidth: "100%", paddingHorizontal: SPACING.xs },
});
