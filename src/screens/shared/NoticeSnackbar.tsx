import { useIsFocused } from "@react-navigation/native";
import { useDeferredValue, type ReactNode } from "react";

import type { UserAction } from "../../components/controls/Button";
import { Snackbar } from "../../components/feedback/Snackbar";
import { useAppDispatch, useAppSelector } from "../../hooks/storeHooks";
import { useIsNoticePersistent } from "../../hooks/useNoticeTimeout";
import { useI18n } from "../../i18n/I18nContext";
import { undoChanges } from "../../store/core/actions";
import { dismissNotice } from "../../store/core/noticeState";
import { commitWithUndo } from "../../store/core/thunks";

export function NoticeSnackbar(): ReactNode {
  const dispatch = useAppDispatch();
  const { t } = useI18n();
  const notice = useAppSelector((state) => state.notice);
  // It appears after the paint of the change that it reports, and disappears at once.
  const { content, sequenceNumber } = useDeferredValue(notice);
  const isPersistent = useIsNoticePersistent();
  const isFocused = useIsFocused();
  if (!notice.content || !content || !isFocused) {
    return null;
  }

  const { message, changes, followUp } = content;
  const actions: UserAction[] = [];
  if (followUp) {
    actions.push({
      label: followUp.label,
      onPress: () => void dispatch(commitWithUndo(followUp.action, { message: followUp.message })),
    });
  }
  if (changes) {
    actions.push({ label: t("common.undo"), onPress: () => dispatch(undoChanges(changes)) });
  }
  if (isPersistent) {
    actions.push({ label: t("common.close"), onPress: () => dispatch(dismissNotice()) });
  }
  return <Snackbar key={sequenceNumber} message={message} actions={actions} />;
}
