import type { ReactNode } from "react";
import { Platform } from "react-native";

import { AppText } from "../../components/AppText";
import { Button } from "../../components/controls/Button";
import type { IconName } from "../../components/Icon";
import { RowCard } from "../../components/layout/Card";
import { ScreenTitle } from "../../components/layout/Headers";
import { StaticRow } from "../../components/lists/Row";
import { useI18n } from "../../i18n/I18nContext";
import { useServices } from "../../services/ServicesContext";
import { StackScreen } from "../shared/StackScreen";
import { ReminderBanner } from "./ReminderBanner";

const TIP_ICONS = {
  sound: "volume-high-outline",
  summary: "flash-outline",
  battery: "battery-half-outline",
  hibernation: "moon-outline",
  openApp: "refresh-outline",
} as const satisfies Record<string, IconName>;

const TIP_NAMES: readonly (keyof typeof TIP_ICONS)[] =
  Platform.OS === "ios" ? ["sound", "summary", "openApp"] : ["sound", "battery", "hibernation", "openApp"];

export function ReminderHelpScreen(): ReactNode {
  const { t } = useI18n();
  const { links } = useServices();
  return (
    <StackScreen
      footer={
        <Button label={t("common.openPhoneSettings")} onPress={() => void links.openSystemSettings()} />
      }
    >
      <ScreenTitle>{t("reminders.help.title")}</ScreenTitle>
      <AppText color="textMuted">{t("reminders.help.introduction")}</AppText>
      <ReminderBanner />
      <RowCard>
        {TIP_NAMES.map((name) => (
          <StaticRow
            key={name}
            icon={TIP_ICONS[name]}
            label={t(`reminders.help.tips.${name}.title`)}
            description={t(`reminders.help.tips.${name}.text`)}
          />
        ))}
      </RowCard>
    </StackScreen>
  );
}
