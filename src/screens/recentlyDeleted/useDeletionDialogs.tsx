import { useCallback, useEffect, useRef } from "react";

import { Dialog } from "../../components/overlays/Dialog";
import { useOverlay } from "../../components/overlays/OverlayHost";
import type { DeletionGroup } from "../../domain/recentlyDeleted/deletionGroups";
import { findDeletedList } from "../../domain/recentlyDeleted/restoration";
import { useAppSelector, useAppStore } from "../../hooks/storeHooks";
import { useI18n } from "../../i18n/I18nContext";
import { selectAreDocumentsLocked } from "../../store/lock/selectors";
import { purgeGroups, restoreGroup, unlockDeletions } from "../../store/recentlyDeleted/thunks";
import { describeDeletionKind, describeDeletionName } from "./describeDeletion";

interface DeletionDialogs {
  /** Offers to bring `group` back, or to delete it for good. */
  openGroup: (group: DeletionGroup) => void;
  confirmPurge: (groups: readonly DeletionGroup[], question: string) => void;
}

/** Both functions are stable. A final delete is always confirmed, whatever `confirmDelete` says. */
export function useDeletionDialogs(): DeletionDialogs {
  const { dispatch, getState } = useAppStore();
  const showOverlay = useOverlay();
  const i18n = useI18n();
  const { t } = i18n;
  const areDocumentsLocked = useAppSelector(selectAreDocumentsLocked);
  const closeDialog = useRef<() => void>(undefined);

  // An open dialog may name a document.
  useEffect(() => {
    if (areDocumentsLocked) {
      closeDialog.current?.();
    }
  }, [areDocumentsLocked]);

  const confirmPurge = useCallback<DeletionDialogs["confirmPurge"]>(
    (groups, question) => {
      const purge = (): void => void dispatch(purgeGroups(groups));
      closeDialog.current = showOverlay(
        <Dialog
          title={question}
          message={t("recentlyDeleted.purgeWarning")}
          actions={[
            {
              label: t("recentlyDeleted.purge"),
              icon: "trash-outline",
              variant: "destructive",
              onPress: purge,
            },
          ]}
        />,
      );
    },
    [dispatch, showOverlay, t],
  );

  const showGroupDialog = useCallback(
    (group: DeletionGroup) => {
      const { target } = group;
      const name = describeDeletionName(i18n, group);
      const deletedList =
        target.collection === "items" &&
        findDeletedList(getState().data.deletedRecords, target.record.listId);
      closeDialog.current = showOverlay(
        <Dialog
          title={name}
          message={
            deletedList
              ? t("recentlyDeleted.listReturnsToo", { listName: deletedList.record.name })
              : describeDeletionKind(i18n, group)
          }
          actions={[
            // Listed first, so that a double tap on it cannot land on the button that confirms it.
            {
              label: t("recentlyDeleted.purge"),
              icon: "trash-outline",
              variant: "destructive",
              onPress: () => confirmPurge([group], t("recentlyDeleted.purgeQuestion", { name })),
            },
            {
              label: t("recentlyDeleted.restore"),
              icon: "arrow-undo-outline",
              onPress: () => void dispatch(restoreGroup(group, name)),
            },
          ]}
        />,
      );
    },
    [confirmPurge, dispatch, getState, i18n, showOverlay, t],
  );

  const openGroup = useCallback<DeletionDialogs["openGroup"]>(
    (group) =>
      void dispatch(unlockDeletions([group])).then((isUnlocked) => isUnlocked && showGroupDialog(group)),
    [dispatch, showGroupDialog],
  );

  return { openGroup, confirmPurge };
}
