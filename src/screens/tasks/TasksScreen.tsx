import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";

import { Chip, ChipGroup } from "../../components/controls/Chip";
import { EmptyState } from "../../components/feedback/EmptyState";
import { useAppSelector } from "../../hooks/storeHooks";
import { useI18n } from "../../i18n/I18nContext";
import { selectHasTasks } from "../../store/tasks/selectors";
import { ReminderBanner } from "../reminders/ReminderBanner";
import { TabScreen } from "../shared/TabScreen";
import { CompletedTaskList } from "./CompletedTaskList";
import { OpenTaskList } from "./OpenTaskList";

const FILTERS = ["open", "completed"] as const;

export function TasksScreen(): ReactNode {
  const navigation = useNavigation();
  const { t } = useI18n();
  const hasTasks = useAppSelector(selectHasTasks);
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>("open");
  const openEditor = (): void => {
    setFilter("open");
    navigation.navigate("TaskEditor");
  };

  const filterChips = hasTasks && (
    <ChipGroup radioGroupLabel={t("tasks.filters.label")}>
      {FILTERS.map((option) => (
        <Chip
          key={option}
          role="radio"
          label={t(`tasks.filters.${option}`)}
          isSelected={option === filter}
          onPress={() => setFilter(option)}
        />
      ))}
    </ChipGroup>
  );
  const emptyState = hasTasks ? (
    <EmptyState
      illustration="allDone"
      title={t("tasks.allDone.title")}
      message={t("tasks.allDone.message")}
    />
  ) : (
    <EmptyState
      illustration="tasks"
      title={t("tasks.empty.title")}
      message={t("tasks.empty.message")}
      action={{ label: t("tasks.addFirst"), icon: "add", onPress: openEditor }}
    />
  );

  return (
    <TabScreen
      title={t("common.modules.tasks")}
      isList
      addAction={hasTasks ? { label: t("tasks.newTask"), onPress: openEditor } : undefined}
    >
      {filter === "completed" && hasTasks ? (
        <CompletedTaskList header={filterChips} />
      ) : (
        <OpenTaskList
          header={
            <>
              <ReminderBanner />
              {filterChips}
            </>
          }
          empty={emptyState}
        />
      )}
    </TabScreen>
  );
}
