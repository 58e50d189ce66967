import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { Button } from "../../components/controls/Button";
import { getGreetingPeriod } from "../../domain/greeting";
import { isModuleVisible } from "../../domain/modes";
import { capitalizeText } from "../../domain/text";
import { useAppSelector } from "../../hooks/storeHooks";
import { useI18n } from "../../i18n/I18nContext";
import { selectMode, selectNow, selectToday } from "../../store/core/selectors";
import { BackupBanner } from "../backup/BackupBanner";
import { DocumentsHomeCard } from "../documents/DocumentsHomeCard";
import { WarrantyCard } from "../receipts/WarrantyCard";
import { ReminderBanner } from "../reminders/ReminderBanner";
import { TabScreen } from "../shared/TabScreen";
import { TasksCard } from "../tasks/TasksCard";
import { EmergencyCallButton } from "./EmergencyCallButton";
import { ShoppingAndSpending } from "./ShoppingAndSpending";
import { useAddMenu } from "./useAddMenu";

export function HomeScreen(): ReactNode {
  const navigation = useNavigation();
  const showAddMenu = useAddMenu();
  const { t, formatDate } = useI18n();
  const mode = useAppSelector(selectMode);
  const today = useAppSelector(selectToday);
  const greetingPeriod = useAppSelector((state) => getGreetingPeriod(selectNow(state).local));
  const isSimple = mode === "simple";

  return (
    <TabScreen
      title={t(`home.greetings.${greetingPeriod}`)}
      overline={capitalizeText(formatDate(today, "weekdayDayMonth"))}
      addAction={isSimple ? undefined : { label: t("common.add"), onPress: showAddMenu }}
    >
      {isSimple && <EmergencyCallButton />}
      <ReminderBanner />
      <BackupBanner />
      <TasksCard />
      {isSimple && (
        <Button icon="add" label={t("home.addReminder")} onPress={() => navigation.navigate("TaskEditor")} />
      )}
      <ShoppingAndSpending />
      {isModuleVisible(mode, "receipts") && <WarrantyCard />}
      {isModuleVisible(mode, "documents") && <DocumentsHomeCard />}
    </TabScreen>
  );
}
