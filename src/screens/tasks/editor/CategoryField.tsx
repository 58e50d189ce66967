import { useState, type ReactNode } from "react";

import { Chip, ChipGroup } from "../../../components/controls/Chip";
import { Card } from "../../../components/layout/Card";
import { Section } from "../../../components/layout/SectionLabel";
import { SwitchRow } from "../../../components/lists/Row";
import type { TaskCategory } from "../../../domain/tasks/task";
import { useAppSelector } from "../../../hooks/storeHooks";
import { useI18n } from "../../../i18n/I18nContext";
import { selectMode } from "../../../store/core/selectors";
import { useTheme } from "../../../theme/ThemeContext";
import { MAX_CONTENT_WIDTH } from "../../../theme/tokens";
import { TASK_CATEGORY_ICONS, listCategories } from "../categories";

const COMMON_CATEGORY_COUNT = 5;

interface CategoryFieldProps {
  value: TaskCategory;
  onChange: (category: TaskCategory) => void;
}

/** Simple mode asks only whether the task is a medicine. */
export function CategoryField({ value, onChange }: CategoryFieldProps): ReactNode {
  const { t } = useI18n();
  const mode = useAppSelector(selectMode);
  const { contentWidth } = useTheme();
  const allCategories = listCategories(mode);
  const commonCategories = allCategories.slice(0, COMMON_CATEGORY_COUNT);
  const [nonMedicineCategory] = useState(value === "medicine" ? "other" : value);
  const [isExpanded, setIsExpanded] = useState(
    contentWidth >= MAX_CONTENT_WIDTH || (value !== "other" && !commonCategories.includes(value)),
  );

  if (mode === "simple") {
    return (
      <Card>
        <SwitchRow
          icon={TASK_CATEGORY_ICONS.medicine}
          label={t("tasks.categories.medicine")}
          isOn={value === "medicine"}
          onChange={(isOn) => onChange(isOn ? "medicine" : nonMedicineCategory)}
        />
      </Card>
    );
  }
  return (
    <Section title={t("taskEditor.category")}>
      <ChipGroup radioGroupLabel={t("taskEditor.category")}>
        {(isExpanded ? allCategories : commonCategories).map((category) => (
          <Chip
            key={category}
            role="radio"
            icon={TASK_CATEGORY_ICONS[category]}
            label={t(`tasks.categories.${category}`)}
            isSelected={category === value}
            onPress={() => onChange(category)}
          />
        ))}
        {!isExpanded && <Chip label={t("taskEditor.moreCategories")} onPress={() => setIsExpanded(true)} />}
      </ChipGroup>
    </Section>
  );
}
