import type { ReactNode } from "react";

import { getGreetingPeriod } from "../../domain/greeting";
import { isModuleVisible } from "../../domain/modes";
import { capitalizeText } from "../../domain/text";
import { useAppSelector } from "../../hooks/storeHooks";
import { useI18n } from "../../i18n/I18nContext";
import { selectMode, selectNow, selectToday } from "../../store/core/selectors";
import { BackupBanner } from "../backup/BackupBanner";
import { ReminderBanner } from "../reminders/ReminderBanner";
import { WarrantyCard } from "../receipts/WarrantyCard";
import { DocumentsHomeCard } from "../documents/DocumentsHomeCard";
import { TabScreen } from "../shared/TabScreen";
import { TasksCard } from "../tasks/TasksCard";
import { EmergencyCallButton } from "./EmergencyCallButton";
import { ShoppingAndSpending } from "./ShoppingAndSpending";

export function HomeScreen(): ReactNode {
  const { t, formatDate } = useI18n();
  const mode = useAppSelector(selectMode);
  const today = useAppSelector(selectToday);
  const greetingPeriod = useAppSelector((state) => getGreetingPeriod(selectNow(state).local));

  return (
    <TabScreen
      title={t(`home.greetings.${greetingPeriod}`)}
      overline={capitalizeText(formatDate(today, "weekdayDayMonth"))}
    >
      {mode === "simple" && <EmergencyCallButton />}
      <ReminderBanner />
      <BackupBanner />
      <TasksCard />
      <ShoppingAndSpending />
      {isModuleVisible(mode, "receipts") && <WarrantyCard />}
      {isModuleVisible(mode, "documents") && <DocumentsHomeCard />}
    </TabScreen>
  );
}
