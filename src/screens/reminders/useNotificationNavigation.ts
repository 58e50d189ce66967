import { StackActions, useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { shallowEqual } from "react-redux";

import { useSuspendOverlays } from "../../components/overlays/OverlayHost";
import { findRecord } from "../../domain/appData";
import { useAppSelector, useAppStore } from "../../hooks/storeHooks";
import type { NotificationData } from "../../reminders/notificationData";
import { setRecordToOpen } from "../../store/reminders/reminderState";
import type { StackRoutes } from "../../types/routes";

type StackRoute = {
  [Name in keyof StackRoutes]: { name: Name; params: StackRoutes[Name] };
}[keyof StackRoutes];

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
    const { name, params } = getEditorRoute(target);
    const routes = navigation.getState()?.routes ?? [];
    const topRoute = routes.at(-1);
    const isOpen = topRoute?.name === name && shallowEqual(topRoute.params, params);
    if (!isOpen && findRecord(store.getState().data, target.collection, target.recordId)) {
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
