import { useNavigation } from "@react-navigation/native";
import { useDeferredValue, type ComponentProps, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "../../components/AppText";
import { DividedRows, RowDivider } from "../../components/layout/Card";
import { Row } from "../../components/lists/Row";
import type { TodayEntry } from "../../domain/tasks/todayEntries";
import { useAppSelector } from "../../hooks/storeHooks";
import { useI18n } from "../../i18n/I18nContext";
import { selectNextTasks, selectTaskGroups, selectTodayEntries } from "../../store/tasks/selectors";
import { useTheme } from "../../theme/ThemeContext";
import { SPACING } from "../../theme/tokens";
import { HomeCard } from "../shared/HomeCard";
import { NoTasksPrompt } from "./NoTasksPrompt";
import { TaskRow } from "./TaskRow";
import { TaskRowLayout, useTaskDividerInset } from "./TaskRowLayout";
import { formatTimeOfDay } from "./taskTexts";
import { useFrozenList } from "./useFrozenList";
import { useDoseDetail } from "./useTaskDetails";

/** The tasks on Home: the next five, or in Simple mode those that are overdue or due today. */
export function TasksCard(): ReactNode {
  return useTheme().isSimple ? <TodayCard /> : <NextTasksCard />;
}

function useCardProps(): Pick<ComponentProps<typeof HomeCard>, "icon" | "status" | "onOpen"> {
  const navigation = useNavigation();
  const { t } = useI18n();
  const count = useAppSelector((state) => selectTaskGroups(state).overdue.length);
  return {
    icon: "checkmark-circle-outline",
    status:
      count > 0
        ? { tone: "warning", icon: "time-outline", label: t("tasks.card.overdue", { count }) }
        : undefined,
    onOpen: () => navigation.navigate("Tabs", { screen: "Tasks" }),
  };
}

function NextTasksCard(): ReactNode {
  const { t } = useI18n();
  const cardProps = useCardProps();
  const dividerInset = useTaskDividerInset();
  // Home stays mounted behind the other screens, whose changes must be painted first.
  const nextTasks = useDeferredValue(useAppSelector(selectNextTasks));
  const { shownValue: tasks, freezeList } = useFrozenList(nextTasks);

  return (
    <HomeCard {...cardProps} title={t("tasks.card.title")}>
      {tasks.length === 0 && <NoTasksPrompt />}
      <DividedRows inset={dividerInset}>
        {tasks.map((task) => (
          <TaskRow key={task.id} task={task} freezeList={freezeList} />
        ))}
      </DividedRows>
    </HomeCard>
  );
}

function TodayCard(): ReactNode {
  const { t } = useI18n();
  const cardProps = useCardProps();
  const { shownValue, freezeList } = useFrozenList(useAppSelector(selectTodayEntries));
  const { entries, omittedCount } = shownValue;

  return (
    <HomeCard {...cardProps} title={t("common.today")}>
      <RowDivider inset={0} />
      <DividedRows inset={0}>
        {entries.map(({ task, dueAt, isTaken }) =>
          isTaken ? (
            <TakenDoseRow key={task.id} task={task} dueAt={dueAt} />
          ) : (
            <TaskRow key={task.id} task={task} freezeList={freezeList} isUnderDayHeading />
          ),
        )}
        {omittedCount > 0 && (
          <Row label={t("tasks.card.more", { count: omittedCount })} onPress={cardProps.onOpen} />
        )}
        {entries.length === 0 && <AppText style={styles.emptyText}>{t("tasks.card.nothingToday")}</AppText>}
      </DividedRows>
    </HomeCard>
  );
}

function TakenDoseRow({ task, dueAt }: Omit<TodayEntry, "isTaken">): ReactNode {
  const timeDetail = { text: formatTimeOfDay(useI18n(), dueAt, task.allDay) };
  const doseDetail = useDoseDetail(task);
  return (
    <TaskRowLayout task={task} details={doseDetail ? [timeDetail, doseDetail] : [timeDetail]} isChecked />
  );
}

const styles = StyleSheet.create({
  emptyText: { padding: SPACING.lg },
});
