import { dismissNotice, showNotice } from "../core/noticeState";
import { selectI18n } from "../core/selectors";
import { loadData } from "../core/thunks";
import type { AppThunk } from "../storeTypes";
import { selectLoadFailure } from "./selectors";

export function retryLoadingData(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    dispatch(dismissNotice());
    await dispatch(loadData());
    if (selectLoadFailure(getState())) {
      dispatch(showNotice({ message: selectI18n(getState()).t("recovery.retryFailed"), isError: true }));
    }
  };
}
