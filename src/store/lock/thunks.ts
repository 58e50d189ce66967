import { showNotice } from "../core/noticeState";
import { selectI18n } from "../core/selectors";
import type { AppThunk } from "../storeTypes";
import { setSystemUiOpen, setUnlocked } from "./lockState";
import { selectAreDocumentsLocked } from "./selectors";

/** Resolves to true when the lock is off, already unlocked or unlocked now, or the phone has no passcode. Never rejects. */
export function unlockDocuments(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => !selectAreDocumentsLocked(getState()) || dispatch(authenticateUser());
}

/** Like `unlockDocuments`, but prompts whatever the settings say, as is needed when they cannot be read. */
export function authenticateUser(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { services }) => {
    const { t } = selectI18n(getState());
    try {
      if ((await services.deviceLock.authenticate(t("lock.prompt"))) === "failed") {
        return false;
      }
    } catch {
      dispatch(showNotice({ message: t("lock.promptFailed"), isError: true }));
      return false;
    }
    dispatch(setUnlocked());
    return true;
  };
}

/** Runs `openSystemUi`, which opens the camera, a picker or the share sheet, under a longer grace period. */
export function runWithSystemUi<Result>(openSystemUi: () => Promise<Result>): AppThunk<Promise<Result>> {
  return async (dispatch) => {
    dispatch(setSystemUiOpen(true));
    try {
      return await openSystemUi();
    } finally {
      dispatch(setSystemUiOpen(false));
    }
  };
}
