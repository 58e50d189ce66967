import { useCallback, useEffect, useRef, useState } from "react";

import { useTheme } from "../../theme/ThemeContext";

/** Longer than the gap between the two presses of a double tap. */
export const LIST_FREEZE_MS = 600;
const SIMPLE_LIST_FREEZE_MS = 1500;

/** Each call restarts the timeout. `onUnfreeze` runs when it ends. */
export type FreezeList = (onUnfreeze?: () => void) => void;

interface FrozenList<Value> {
  /** `value` as it was before the press while the list is frozen, and `value` itself otherwise. */
  shownValue: Value;
  freezeList: FreezeList;
}

/**
 * Keeps returning the previous `value` for a short time after `freezeList`, while the change is being stored.
 * The check mark stays visible, and the second press of a double tap hits neither the next row nor the next occurrence.
 */
export function useFrozenList<Value>(value: Value): FrozenList<Value> {
  const { isSimple } = useTheme();
  const [snapshot, setSnapshot] = useState<{ value: Value; callbacks: (() => void)[] }>();
  const renderedValue = useRef(value);

  useEffect(() => {
    renderedValue.current = value;
  }, [value]);

  useEffect(() => {
    if (!snapshot) {
      return undefined;
    }
    const unfreezeList = (): void => {
      setSnapshot(undefined);
      snapshot.callbacks.forEach((onUnfreeze) => onUnfreeze());
    };
    const timer = setTimeout(unfreezeList, isSimple ? SIMPLE_LIST_FREEZE_MS : LIST_FREEZE_MS);
    return () => clearTimeout(timer);
  }, [snapshot, isSimple]);

  const freezeList = useCallback<FreezeList>((onUnfreeze) => {
    const initialSnapshot = { value: renderedValue.current, callbacks: [] };
    setSnapshot((current = initialSnapshot) => ({
      ...current,
      callbacks: onUnfreeze ? [...current.callbacks, onUnfreeze] : current.callbacks,
    }));
  }, []);

  return { shownValue: snapshot ? snapshot.value : value, freezeList };
}

/** Whether the row of `id` was toggled during its list's freeze. It is the row's state, so a press renders no other row. */
export function useToggledRow(
  id: string,
  freezeList: FreezeList,
): { isToggled: boolean; markToggled: () => void } {
  // An id, because a list may reuse the row for another record.
  const [toggledId, setToggledId] = useState<string>();
  return {
    isToggled: toggledId === id,
    markToggled: () => {
      setToggledId(id);
      freezeList(() => setToggledId(undefined));
    },
  };
}
