import { createAction, type Action } from "@reduxjs/toolkit";

import { MINUTE_MS } from "../../domain/dates";

const GRACE_PERIOD_MS = MINUTE_MS;
// Still bounded, because the user can leave the phone with the camera open.
const SYSTEM_UI_GRACE_PERIOD_MS = 15 * MINUTE_MS;

/** It is never stored, so every start of the app is locked. */
export interface LockState {
  isUnlocked: boolean;
  /** True while the app awaits the camera, the gallery or the share sheet, which can send it to the background. */
  isSystemUiOpen: boolean;
  /** Set while the app is out of the foreground. Both values are epoch milliseconds. */
  gracePeriod?: { startedAt: number; endsAt: number };
}

export const setUnlocked = createAction("lock/setUnlocked");
export const setSystemUiOpen = createAction<boolean>("lock/setSystemUiOpen");
export const startGracePeriod = createAction<{ timestamp: number }>("lock/startGracePeriod");
export const endGracePeriod = createAction<{ timestamp: number }>("lock/endGracePeriod");

export function reduceLock(
  state: LockState = { isUnlocked: false, isSystemUiOpen: false },
  action: Action,
): LockState {
  if (setUnlocked.match(action)) {
    // The prompt itself takes the app out of the foreground, and the time spent in it does not count.
    return { ...state, isUnlocked: true, gracePeriod: undefined };
  }
  if (setSystemUiOpen.match(action)) {
    return { ...state, isSystemUiOpen: action.payload };
  }
  if (startGracePeriod.match(action) && !state.gracePeriod) {
    const { timestamp } = action.payload;
    const durationMs = state.isSystemUiOpen ? SYSTEM_UI_GRACE_PERIOD_MS : GRACE_PERIOD_MS;
    return { ...state, gracePeriod: { startedAt: timestamp, endsAt: timestamp + durationMs } };
  }
  if (endGracePeriod.match(action) && state.gracePeriod) {
    const { timestamp } = action.payload;
    // A timestamp before `startedAt` means that the phone's clock was set back.
    const isInTime = timestamp >= state.gracePeriod.startedAt && timestamp <= state.gracePeriod.endsAt;
    return { ...state, isUnlocked: state.isUnlocked && isInTime, gracePeriod: undefined };
  }
  return state;
}
