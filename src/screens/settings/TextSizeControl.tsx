import type { ReactNode } from "react";

import { AppText } from "../../components/AppText";
import { SegmentedControl } from "../../components/controls/SegmentedControl";
import { useSettings } from "../../hooks/useSettings";
import { useI18n } from "../../i18n/I18nContext";
import { getAppTextScale, getMinTextScale } from "../../theme/createTheme";

const TEXT_SIZES = [
  { value: 1, name: "normal" },
  { value: 1.3, name: "large" },
  { value: 1.6, name: "extraLarge" },
] as const;

export function TextSizeControl(): ReactNode {
  const { t } = useI18n();
  const [settings, changeSettings] = useSettings();
  const textSizes = TEXT_SIZES.filter(({ value }) => value >= getMinTextScale(settings.mode));
  return (
    <>
      <AppText variant="bodyStrong">{t("settings.textSize")}</AppText>
      <SegmentedControl
        label={t("settings.textSize")}
        options={textSizes.map(({ value, name }) => ({ value, label: t(`settings.textSizes.${name}`) }))}
        value={getAppTextScale(settings)}
        onChange={(textScale) => changeSettings({ textScale })}
      />
    </>
  );
}
