import type { ReactNode } from "react";

import { SwitchRow } from "../../components/lists/Row";
import { Dialog } from "../../components/overlays/Dialog";
import { useOverlay } from "../../components/overlays/OverlayHost";
import { useAppDispatch, useAppSelector } from "../../hooks/storeHooks";
import { useI18n } from "../../i18n/I18nContext";
import { useServices } from "../../services/ServicesContext";
import { updateSettings } from "../../store/core/actions";
import { selectIsLockEnabled } from "../../store/lock/selectors";
import { authenticateUser, unlockDocuments } from "../../store/lock/thunks";

/** The switch in Settings. */
export function LockDocumentsRow(): ReactNode {
  const dispatch = useAppDispatch();
  const showOverlay = useOverlay();
  const { t } = useI18n();
  const { deviceLock } = useServices();
  const isLockEnabled = useAppSelector(selectIsLockEnabled);

  // The prompt proves that the user can open the lock before it closes on them.
  const enableLock = async (): Promise<void> => {
    if (!(await deviceLock.isAvailable())) {
      showOverlay(<Dialog title={t("lock.noPasscode.title")} message={t("lock.noPasscode.message")} />);
    } else if (await dispatch(authenticateUser())) {
      dispatch(updateSettings({ lockDocuments: true }));
    }
  };

  const disableLock = async (): Promise<void> => {
    if (await dispatch(unlockDocuments())) {
      dispatch(updateSettings({ lockDocuments: false }));
    }
  };

  return (
    <SwitchRow
      icon="lock-closed-outline"
      label={t("lock.setting.label")}
      description={t("lock.setting.description")}
      isOn={isLockEnabled}
      onChange={(isOn) => void (isOn ? enableLock() : disableLock())}
    />
  );
}
