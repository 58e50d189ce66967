import { useCallback, useMemo, type ReactNode } from "react";

import { GroupedList, type ListSection } from "../../components/lists/GroupedList";
import { TASK_GROUPS } from "../../domain/tasks/grouping";
import type { Task } from "../../domain/tasks/task";
import { useAppSelector } from "../../hooks/storeHooks";
import { useI18n } from "../../i18n/I18nContext";
import { selectTaskGroups } from "../../store/tasks/selectors";
import { useTheme } from "../../theme/ThemeContext";
import { OverdueAction } from "./OverdueAction";
import { TaskRow } from "./TaskRow";
import { useTaskDividerInset } from "./TaskRowLayout";
import { useFrozenList } from "./useFrozenList";

export function OpenTaskList({ header, empty }: { header: ReactNode; empty: ReactNode }): ReactNode {
  const { t, formatNumber } = useI18n();
  const { isSimple } = useTheme();
  const dividerInset = useTaskDividerInset();
  const { shownValue: groups, freezeList } = useFrozenList(useAppSelector(selectTaskGroups));

  const sections = useMemo(
    () =>
      TASK_GROUPS.map((group): ListSection<Task> => {
        const items = groups[group];
        const isOverdueGroup = group === "overdue";
        return {
          key: group,
          items,
          label: {
            title: t(`tasks.groups.${group}`),
            color: isOverdueGroup ? "warning" : undefined,
            detail: formatNumber(items.length),
            trailing: isOverdueGroup && !isSimple ? <OverdueAction tasks={items} /> : undefined,
          },
        };
      }),
    [formatNumber, groups, isSimple, t],
  );
  const renderTask = useCallback(
    (task: Task) => <TaskRow task={task} freezeList={freezeList} isUnderDayHeading />,
    [freezeList],
  );

  return (
    <GroupedList
      sections={sections}
      header={header}
      empty={empty}
      dividerInset={dividerInset}
      renderItem={renderTask}
    />
  );
}
