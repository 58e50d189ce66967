import type { ReactNode } from "react";

import { SegmentedControl } from "../../components/controls/SegmentedControl";
import { Hint } from "../../components/feedback/Hint";
import { RowCard } from "../../components/layout/Card";
import { Section } from "../../components/layout/SectionLabel";
import { SwitchRow } from "../../components/lists/Row";
import { THEMES } from "../../domain/settings";
import { useSettings } from "../../hooks/useSettings";
import { useI18n } from "../../i18n/I18nContext";
import { ColourRow } from "./ColourRow";
import { ControlRow } from "./ControlRow";
import { TextSizeRow } from "./TextSizeRow";

export function AppearanceSection(): ReactNode {
  const { t } = useI18n();
  const [settings, changeSettings] = useSettings();
  const isSimple = settings.mode === "simple";

  return (
    <Section title={t("settings.sections.look")}>
      <RowCard>
        <ControlRow icon="sunny-outline" label={t("settings.theme")}>
          <SegmentedControl
            label={t("settings.theme")}
            options={THEMES.map((theme) => ({ value: theme, label: t(`settings.themes.${theme}`) }))}
            value={settings.theme}
            onChange={(theme) => changeSettings({ theme })}
          />
        </ControlRow>
        <ColourRow />
        <TextSizeRow />
        {!isSimple && (
          <SwitchRow
            icon="contrast-outline"
            label={t("settings.highContrast")}
            isOn={settings.highContrast}
            onChange={(highContrast) => changeSettings({ highContrast })}
          />
        )}
      </RowCard>
      {isSimple && <Hint icon="contrast-outline" text={t("settings.simpleLook")} />}
    </Section>
  );
}
