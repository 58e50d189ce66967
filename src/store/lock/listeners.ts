import { enterForeground, leaveForeground } from "../core/deviceState";
import { dismissNotice } from "../core/noticeState";
import type { StartListening } from "../storeTypes";
import { endGracePeriod, setUnlocked, startGracePeriod } from "./lockState";
import { selectAreDocumentsLocked, selectIsLockEnabled } from "./selectors";

export function addLockListeners(startListening: StartListening): void {
  startListening({
    actionCreator: leaveForeground,
    effect: (_action, { dispatch, extra }) => {
      dispatch(startGracePeriod({ timestamp: extra.services.clock.getTimestamp() }));
    },
  });

  startListening({
    actionCreator: enterForeground,
    effect: (_action, { dispatch, extra }) => {
      dispatch(endGracePeriod({ timestamp: extra.services.clock.getTimestamp() }));
    },
  });

  // A notice outlasts the grace period under a screen reader, and while timers pause in the background.
  startListening({
    predicate: (_action, state) =>
      state.notice.content?.isAboutDocument === true && selectAreDocumentsLocked(state),
    effect: (_action, { dispatch }) => {
      dispatch(dismissNotice());
    },
  });

  // A phone with no passcode has nothing to ask for, so its documents stay unlocked.
  startListening({
    predicate: (_action, state, previousState) =>
      selectAreDocumentsLocked(state) && !selectAreDocumentsLocked(previousState),
    effect: async (_action, { dispatch, extra }) => {
      if (!(await extra.services.deviceLock.isAvailable())) {
        dispatch(setUnlocked());
      }
    },
  });

  startListening({
    predicate: (_action, state, previousState) =>
      selectIsLockEnabled(state) !== selectIsLockEnabled(previousState),
    effect: (_action, { getState, extra }) =>
      extra.services.deviceLock.setAppSwitcherProtection(selectIsLockEnabled(getState())),
  });
}
