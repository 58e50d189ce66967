import { useEffect, type ReactNode } from "react";

import { Banner } from "../../components/feedback/Banner";
import { Dialog } from "../../components/overlays/Dialog";
import { useOverlay } from "../../components/overlays/OverlayHost";
import { getDate, type LocalDateTime } from "../../domain/dates";
import { useAppDispatch, useAppSelector } from "../../hooks/storeHooks";
import { useI18n } from "../../i18n/I18nContext";
import { selectToday } from "../../store/core/selectors";
import { answerDoseQuestion } from "../../store/tasks/completionThunks";
import { dismissDoseQuestion, type DoseQuestion } from "../../store/tasks/doseQuestionState";
import { formatDueAt } from "./taskTexts";
import { LIST_FREEZE_MS } from "./useFrozenList";
import { useDoseDetail } from "./useTaskDetails";

/** Shows the store's questions about doses above any screen, one at a time. Mount it once. */
export function DoseQuestionHost(): null {
  const showOverlay = useOverlay();
  const question = useAppSelector((state) => state.doseQuestions[0]);

  useEffect(() => {
    if (!question) {
      return undefined;
    }
    let closeDialog: (() => void) | undefined;
    // The delay keeps the second press of a double tap from answering.
    const timer = setTimeout(() => {
      closeDialog = showOverlay(<DoseDialog question={question} />);
    }, LIST_FREEZE_MS);
    return () => {
      clearTimeout(timer);
      closeDialog?.();
    };
  }, [question, showOverlay]);
  return null;
}

function DoseDialog({ question }: { question: DoseQuestion }): ReactNode {
  const dispatch = useAppDispatch();
  const i18n = useI18n();
  const { t } = i18n;
  const { task } = question;
  const today = useAppSelector(selectToday);
  const doseDetail = useDoseDetail(task);
  const dismiss = (): void => void dispatch(dismissDoseQuestion({ taskId: task.id }));
  const answerWith = (dueAt: LocalDateTime) => (): void => void dispatch(answerDoseQuestion(question, dueAt));

  if (question.kind === "earlierOrToday") {
    return (
      <Dialog
        title={t("tasks.whichDose.title")}
        message={t("tasks.whichDose.message", { title: task.title })}
        actions={[question.earlierDueAt, question.todayDueAt].map((dueAt) => ({
          label: formatDueAt(i18n, dueAt, task.allDay, today),
          variant: "tonal",
          onPress: answerWith(dueAt),
        }))}
        onDismiss={dismiss}
      />
    );
  }
  const date = i18n.formatNearDate(getDate(question.dueAt), today);
  return (
    <Dialog
      title={t("tasks.laterDose.title")}
      message={t("tasks.laterDose.message", { title: task.title, date })}
      actions={[
        {
          label: t("tasks.laterDose.confirm", { date }),
          variant: "tonal",
          onPress: answerWith(question.dueAt),
        },
      ]}
      onDismiss={dismiss}
    >
      {doseDetail && <Banner tone="success" icon="checkmark-circle" message={doseDetail.text} />}
    </Dialog>
  );
}
