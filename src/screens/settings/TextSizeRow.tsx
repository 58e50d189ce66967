import type { ReactNode } from "react";

import { SegmentedControl } from "../../components/controls/SegmentedControl";
import { useSettings } from "../../hooks/useSettings";
import { useI18n } from "../../i18n/I18nContext";
import { getAppTextScale, getMinTextScale } from "../../theme/createTheme";
import { ControlRow } from "./ControlRow";

const TEXT_SIZES = [
  { value: 1, name: "normal" },
  { value: 1.3, name: "large" },
  { value: 1.6, name: "extraLarge" },
] as const;

export function TextSizeRow(): ReactNode {
  const { t } = useI18n();
  const [settings, changeSettings] = useSettings();
  const textSizes = TEXT_SIZES.filter(({ value }) => value >= getMinTextScale(settings.mode));
  return (
    <ControlRow icon="text-outline" label={t("settings.textSize")}>
      <SegmentedControl
        label={t("settings.textSize")}
        options={textSizes.map(({ value, name }) => ({ value, label: t(`settings.textSizes.${name}`) }))}
        value={getAppTextScale(settings)}
        onChange={(textScale) => changeSettings({ textScale })}
      />
    </ControlRow>
  );
}
