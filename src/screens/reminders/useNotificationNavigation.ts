import { StackActions, useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { useSuspendOverlays } from "../../components/overlays/OverlayHost";
import { findRecord } from "../../domain/appData";
import { useAppSelector, useAppStore } from "../../hooks/storeHooks";
import type { NotificationData } from "../../reminders/notificationData";
import { setRecordToOpen } from "../../store/reminders/reminderState";
import type { StackRoutes } from "../../types/routes";

type StackRoute = {
  [Name in keyof StackRoutes]: { name: Name; params: StackRoutes[Name] };
}[keyof StackRoutes];

const ID_PARAMETERS = { tasks: "taskId", documents: "documentId", receipts: "receiptId" } as const;

/** Opens the record of a tapped notification. Call it from the stack's first screen, which is always mounted. */
export function useNotificationNavigation(): void {
  const navigation = useNavigation();
  const store = useAppStore();
  const suspendOverlays = useSuspendOverlays();
  const target = useAppSelector((state) => state.reminders.recordToOpen);

  useEffect(() => {
    if (!target) {
      return;
    }
    store.dispatch(setRecordToOpen(undefined));
    const routes = navigation.getState()?.routes ?? [];
    const idParameter = ID_PARAMETERS[target.collection];
    const editorIndex = routes.findIndex(({ params }) => Object(params)[idParameter] === target.recordId);
    if (editorIndex >= 0) {
      // With two editors of one record, saving the lower one would overwrite what the upper one stored.
      const popCount = routes.length - 1 - editorIndex;
      if (popCount > 0) {
        navigation.dispatch(StackActions.pop(popCount));
      }
    } else if (findRecord(store.getState().data, target.collection, target.recordId)) {
      const { name, params } = getEditorRoute(target);
      // `navigate` would reuse an open editor, and lose the unsaved input of another record.
      navigation.dispatch(StackActions.push(name, params));
      // An open sheet would cover the record, and closing it would lose its input.
      const resumeOverlays = suspendOverlays();
      const unsubscribe = navigation.addListener("state", () => {
        if ((navigation.getState()?.routes.length ?? 0) <= routes.length) {
          unsubscribe();
          resumeOverlays();
        }
      });
    }
  }, [navigation, store, suspendOverlays, target]);
}

function getEditorRoute({ collection, recordId }: NotificationData): StackRoute {
  switch (collection) {
    case "tasks":
      return { name: "TaskEditor", params: { taskId: recordId } };
    case "documents":
      return { name: "DocumentEditor", params: { documentId: recordId } };
    case "receipts":
      return { name: "ReceiptEditor", params: { receiptId: recordId } };
  }
}
