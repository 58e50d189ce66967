import { selectSettings } from "../core/selectors";
import type { RootState } from "../rootReducer";

export const selectIsLockEnabled = (state: RootState): boolean =>
  selectSettings(state).lockDocuments === true;

/** While this is true, no screen may show anything of a document. */
export const selectAreDocumentsLocked = (state: RootState): boolean =>
  selectIsLockEnabled(state) && !state.lock.isUnlocked;
