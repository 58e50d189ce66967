import type { Settings } from "../../domain/settings";
import type { AppThunk } from "../storeTypes";
import { showNotice } from "./noticeState";
import { selectI18n } from "./selectors";

/** Makes the first write. Until it succeeds, first run stays on screen with its choices. */
export function finishFirstRun(lastChanges: Partial<Settings>): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { writer }) => {
    const { data } = getState();
    try {
      await writer.replace({ ...data, settings: { ...data.settings, ...lastChanges } });
      return true;
    } catch {
      dispatch(showNotice({ message: selectI18n(getState()).t("common.saveFailed"), isError: true }));
      return false;
    }
  };
}
