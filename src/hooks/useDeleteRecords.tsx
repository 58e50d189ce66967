import { useCallback } from "react";

import { Dialog } from "../components/overlays/Dialog";
import { useOverlay } from "../components/overlays/OverlayHost";
import type { DeletionTarget } from "../domain/recentlyDeleted/deletion";
import { useI18n } from "../i18n/I18nContext";
import { selectSettings } from "../store/core/selectors";
import { deleteWithUndo } from "../store/core/thunks";
import { useAppDispatch, useAppSelector } from "./storeHooks";

/** `name` gives the standard texts for one record. Several records need texts of their own. */
export type DeleteRequest = DeletionTarget & ({ name: string } | { question: string; message: string });

/** Returns the one way to delete: it obeys `confirmDelete`, offers Undo, and resolves to whether the records are gone. */
export function useDeleteRecords(): (request: DeleteRequest) => Promise<boolean> {
  const dispatch = useAppDispatch();
  const showOverlay = useOverlay();
  const { t } = useI18n();
  const confirmDelete = useAppSelector((state) => selectSettings(state).confirmDelete);

  return useCallback(
    (request) => {
      const { question, message } =
        "name" in request
          ? {
              question: t("common.deleteQuestion", { name: request.name }),
              message: t("common.deleted", { name: request.name }),
            }
          : request;
      const deleteNow = (): Promise<boolean> =>
        dispatch(deleteWithUndo({ collection: request.collection, ids: request.ids }, message));
      if (!confirmDelete) {
        return deleteNow();
      }
      return new Promise((resolve) => {
        showOverlay(
          <Dialog
            title={question}
            message={t("common.deleteExplanation")}
            actions={[
              {
                label: t("common.delete"),
                icon: "trash-outline",
                variant: "destructive",
                onPress: () => resolve(deleteNow()),
              },
            ]}
            onDismiss={() => resolve(false)}
          />,
        );
      });
    },
    [confirmDelete, dispatch, showOverlay, t],
  );
}
