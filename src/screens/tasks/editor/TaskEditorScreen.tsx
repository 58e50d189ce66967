import { useState, type ReactNode } from "react";

import { TextField } from "../../../components/forms/TextField";
import { createBlankTask } from "../../../domain/tasks/editing";
import { useAppDispatch, useAppSelector } from "../../../hooks/storeHooks";
import { useForm } from "../../../hooks/useForm";
import { useI18n } from "../../../i18n/I18nContext";
import { useServices } from "../../../services/ServicesContext";
import { readClock } from "../../../store/core/deviceState";
import { selectSettings } from "../../../store/core/selectors";
import { saveTask } from "../../../store/tasks/saveTask";
import { selectLatestCompletion, selectTask } from "../../../store/tasks/selectors";
import { useTheme } from "../../../theme/ThemeContext";
import type { StackScreenProps } from "../../../types/routes";
import { EditorScreen } from "../../shared/EditorScreen";
import { AdvancedFields } from "./AdvancedFields";
import { CategoryField } from "./CategoryField";
import { DoseHistory } from "./DoseHistory";
import { MedicineFields } from "./MedicineFields";
import { OccurrenceActions } from "./OccurrenceActions";
import { ScheduleFields } from "./ScheduleFields";
import { applyDraft, createTaskDraft, parseTaskDraft } from "./taskDraft";

const SINGLE_LINE_TITLE_LENGTH = 36;

export function TaskEditorScreen({ route }: StackScreenProps<"TaskEditor">): ReactNode {
  const dispatch = useAppDispatch();
  const i18n = useI18n();
  const { t } = i18n;
  const { isSimple, textScale } = useTheme();
  const services = useServices();
  const settings = useAppSelector(selectSettings);
  const taskId = route.params?.taskId;
  const storedTask = useAppSelector((state) => (taskId ? selectTask(state, taskId) : undefined));
  const [initialTask] = useState(
    () => storedTask ?? createBlankTask(services.generateId(), readClock(services.clock)),
  );
  // A notification can complete or snooze the task while it is being edited.
  const task = storedTask ?? initialTask;
  const latestCompletion = useAppSelector((state) => selectLatestCompletion(state, task.id));
  const isNew = initialTask.id !== taskId;

  const form = useForm({
    createDraft: () => createTaskDraft(task, settings),
    parseDraft: (draft) => parseTaskDraft({ task, latestCompletion }, draft, i18n),
    save: (submission) => dispatch(saveTask(submission.task, submission.extraTimes)),
  });
  const editedTask = applyDraft({ task, latestCompletion }, form.draft, i18n);
  const isMedicine = form.draft.category === "medicine";

  return (
    <EditorScreen
      title={t(isNew ? "tasks.newTask" : "taskEditor.editTitle")}
      saveLabel={t("taskEditor.save")}
      form={form}
      deleteRequest={isNew ? undefined : { collection: "tasks", ids: [task.id], name: task.title }}
    >
      {(closeAfter) => (
        <>
          <TextField
            label={t("taskEditor.title")}
            {...form.bindTextField("title")}
            autoFocus={isNew}
            multiline={initialTask.title.length * textScale > SINGLE_LINE_TITLE_LENGTH}
            submitBehavior="blurAndSubmit"
            enterKeyHint="done"
          />
          {!isNew && <OccurrenceActions task={task} isDirty={form.isDirty} closeAfter={closeAfter} />}
          <CategoryField
            value={form.draft.category}
            onChange={(category) => form.updateDraft({ category })}
          />
          <ScheduleFields form={form} task={editedTask} hasAllDaySwitch={!isSimple || initialTask.allDay} />
          {isMedicine && <MedicineFields form={form} task={editedTask} isNew={isNew} />}
          {(!isSimple || task.notes !== undefined) && (
            <TextField label={t("taskEditor.notes")} {...form.bindTextField("notes")} multiline />
          )}
          <AdvancedFields
            form={form}
            task={editedTask}
            endsOnSave={task.status === "open" && editedTask.status === "done"}
          />
          {isMedicine && <DoseHistory task={task} />}
        </>
      )}
    </EditorScreen>
  );
}
