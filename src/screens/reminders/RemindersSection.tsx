import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { RowCard } from "../../components/layout/Card";
import { Section } from "../../components/layout/SectionLabel";
import { Row } from "../../components/lists/Row";
import { TimeRow } from "../../components/pickers/TimeSheet";
import { useAppDispatch, useAppSelector } from "../../hooks/storeHooks";
import { useSettings } from "../../hooks/useSettings";
import { useI18n } from "../../i18n/I18nContext";
import { selectNotificationPermission } from "../../store/reminders/selectors";
import { enableNotifications, sendTestReminder } from "../../store/reminders/thunks";

export function RemindersSection(): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { t } = useI18n();
  const [settings, changeSettings] = useSettings();
  const permission = useAppSelector(selectNotificationPermission);
  const isOn = permission === "granted";

  return (
    <Section title={t("reminders.title")}>
      <RowCard>
        <Row
          icon={isOn ? "notifications-outline" : "notifications-off-outline"}
          label={t("reminders.settings.notifications")}
          value={permission && t(isOn ? "reminders.settings.on" : "reminders.settings.off")}
          onPress={() => void dispatch(enableNotifications())}
        />
        <TimeRow
          label={t("reminders.settings.defaultTime")}
          value={settings.defaultReminderTime}
          onChange={(defaultReminderTime) => changeSettings({ defaultReminderTime })}
        />
        <Row
          icon="paper-plane-outline"
          label={t("reminders.settings.sendTest")}
          hasChevron={false}
          onPress={() => void dispatch(sendTestReminder())}
        />
        <Row
          icon="help-buoy-outline"
          label={t("reminders.help.title")}
          onPress={() => navigation.navigate("ReminderHelp")}
        />
      </RowCard>
    </Section>
  );
}
