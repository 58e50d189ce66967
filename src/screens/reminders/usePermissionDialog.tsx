import { useEffect } from "react";

import { Dialog } from "../../components/overlays/Dialog";
import { useOverlay } from "../../components/overlays/OverlayHost";
import { useAppDispatch, useAppSelector } from "../../hooks/storeHooks";
import { useI18n } from "../../i18n/I18nContext";
import { closePermissionDialog } from "../../store/reminders/reminderState";
import { enableNotifications } from "../../store/reminders/thunks";

/** Explains the notification permission before the system asks for it. */
export function usePermissionDialog(): void {
  const dispatch = useAppDispatch();
  const { t } = useI18n();
  const showOverlay = useOverlay();
  const isOpen = useAppSelector((state) => state.reminders.permissionDialog === "open");

  useEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    const close = (): void => void dispatch(closePermissionDialog());
    return showOverlay(
      <Dialog
        title={t("reminders.permission.title")}
        message={t("reminders.permission.message")}
        actions={[
          // It counts as open until the system's request is answered, so that the banner does not flash behind that.
          { label: t("common.continue"), onPress: () => void dispatch(enableNotifications()).finally(close) },
        ]}
        dismissLabel={t("common.notNow")}
        onDismiss={close}
      />,
    );
  }, [dispatch, isOpen, showOverlay, t]);
}
