import type { ReactNode } from "react";

import { RowCard } from "../../../components/layout/Card";
import { Row, SwitchRow } from "../../../components/lists/Row";
import { useOverlay } from "../../../components/overlays/OverlayHost";
import { TimeSheet } from "../../../components/pickers/TimeSheet";
import { combineDateTime, getDate, getTime, type LocalTime } from "../../../domain/dates";
import type { Task } from "../../../domain/tasks/task";
import type { Form } from "../../../hooks/useForm";
import { useI18n } from "../../../i18n/I18nContext";
import { ReminderHint } from "../../reminders/ReminderHint";
import type { TaskDraft } from "./taskDraft";

interface MedicineFieldsProps {
  form: Form<TaskDraft>;
  /** The task as saving would leave it. */
  task: Task;
  isNew: boolean;
}

/** Each further time of a new medicine is saved as a task of its own. */
export function MedicineFields({ form, task, isNew }: MedicineFieldsProps): ReactNode {
  const { t, formatTime } = useI18n();
  const showOverlay = useOverlay();
  const { draft, updateDraft } = form;
  const firstTime = getTime(task.dueAt);
  const canHaveExtraTimes = isNew && !draft.allDay;
  const extraTimes = canHaveExtraTimes ? draft.extraTimes.filter((time) => time !== firstTime) : [];

  const addTime = (time: LocalTime): void =>
    updateDraft({
      extraTimes: [...new Set([...extraTimes, time])].sort(),
      repeat: draft.repeat === "none" ? "daily" : draft.repeat,
    });

  return (
    <>
      <RowCard>
        {extraTimes.map((time) => (
          <Row
            key={time}
            icon="time-outline"
            label={t("taskEditor.alsoAt", { time: formatTime(time) })}
            value={t("taskEditor.removeTime")}
            hasChevron={false}
            onPress={() => updateDraft({ extraTimes: extraTimes.filter((other) => other !== time) })}
          />
        ))}
        {canHaveExtraTimes && (
          <Row
            icon="add-circle-outline"
            label={t("taskEditor.addTime")}
            onPress={() =>
              showOverlay(
                <TimeSheet
                  label={t("taskEditor.addTime")}
                  value={extraTimes.at(-1) ?? firstTime}
                  onChange={addTime}
                />,
              )
            }
          />
        )}
        <SwitchRow
          icon="alarm-outline"
          label={t("taskEditor.remindAgain")}
          description={t("taskEditor.remindAgainDescription")}
          isOn={draft.remindAgain}
          onChange={(remindAgain) => updateDraft({ remindAgain })}
        />
      </RowCard>
      {extraTimes.map((time) => (
        <ReminderHint key={time} task={{ ...task, dueAt: combineDateTime(getDate(task.dueAt), time) }} />
      ))}
    </>
  );
}
