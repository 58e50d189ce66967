import type { ReactNode } from "react";

import { RowCard } from "../../components/layout/Card";
import { ScreenTitle } from "../../components/layout/Headers";
import { Section } from "../../components/layout/SectionLabel";
import { SwitchRow } from "../../components/lists/Row";
import { CurrencyRow } from "../../components/money/CurrencySheet";
import { ChoiceRow } from "../../components/overlays/ChoiceSheet";
import { isModuleVisible } from "../../domain/modes";
import { useSettings } from "../../hooks/useSettings";
import { useI18n } from "../../i18n/I18nContext";
import { LANGUAGE_OPTIONS } from "../../i18n/languageNames";
import type { StackScreenProps } from "../../types/routes";
import { BackupRows } from "../backup/BackupRows";
import { LockDocumentsRow } from "../lock/LockDocumentsRow";
import { RecentlyDeletedRow } from "../recentlyDeleted/RecentlyDeletedRow";
import { RemindersSection } from "../reminders/RemindersSection";
import { StackScreen } from "../shared/StackScreen";
import { AboutSection } from "./AboutSection";
import { AppearanceSection } from "./AppearanceSection";
import { EmergencyContactRow } from "./EmergencyContactRow";
import { getModeOptions } from "./modeOptions";

export function SettingsScreen({ route }: StackScreenProps<"Settings">): ReactNode {
  const { t } = useI18n();
  const [settings, changeSettings] = useSettings();

  return (
    <StackScreen>
      <ScreenTitle>{t("common.settings")}</ScreenTitle>
      <Section title={t("settings.sections.general")}>
        <RowCard>
          <ChoiceRow
            icon="apps-outline"
            label={t("settings.mode")}
            options={getModeOptions(t)}
            value={settings.mode}
            onChange={(mode) => changeSettings({ mode })}
          />
          <ChoiceRow
            icon="language-outline"
            label={t("settings.language")}
            options={LANGUAGE_OPTIONS}
            value={settings.language}
            onChange={(language) => changeSettings({ language })}
          />
          <CurrencyRow value={settings.currency} onChange={(currency) => changeSettings({ currency })} />
          <EmergencyContactRow isInitiallyOpen={route.params?.section === "emergencyContact"} />
        </RowCard>
      </Section>
      <AppearanceSection />
      <RemindersSection />
      <Section title={t("settings.sections.data")}>
        <BackupRows />
        <RowCard>
          <RecentlyDeletedRow />
          <SwitchRow
            icon="help-circle-outline"
            label={t("settings.confirmDelete")}
            isOn={settings.confirmDelete}
            onChange={(confirmDelete) => changeSettings({ confirmDelete })}
          />
          {(isModuleVisible(settings.mode, "documents") || settings.lockDocuments) && <LockDocumentsRow />}
        </RowCard>
      </Section>
      <AboutSection />
    </StackScreen>
  );
}
