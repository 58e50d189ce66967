import { useCallback, useEffect, useRef, useState } from "react";

import { useTheme } from "../../theme/ThemeContext";

/** Longer than the gap between the two presses of a double tap. */
export const LIST_FREEZE_MS = 600;
const SIMPLE_LIST_FREEZE_MS = 1500;

interface FrozenList<Value> {
  /** `value` as it was before the press while the list is frozen, and `value` itself otherwise. */
  shownValue: Value;
  toggledIds: readonly string[];
  markToggled: (id: string) => void;
}

/**
 * Keeps returning the previous `value` for a short time after `markToggled`, while the change is being stored.
 * The check mark stays visible, and the second press of a double tap hits neither the next row nor the next occurrence.
 */
export function useFrozenList<Value>(value: Value): FrozenList<Value> {
  const { isSimple } = useTheme();
  const [snapshot, setSnapshot] = useState<{ value: Value; ids: readonly string[] }>();
  const renderedValue = useRef(value);

  useEffect(() => {
    renderedValue.current = value;
  }, [value]);

  useEffect(() => {
    if (!snapshot) {
      return undefined;
    }
    const timer = setTimeout(() => setSnapshot(undefined), isSimple ? SIMPLE_LIST_FREEZE_MS : LIST_FREEZE_MS);
    return () => clearTimeout(timer);
  }, [snapshot, isSimple]);

  const markToggled = useCallback((id: string) => {
    const initialSnapshot = { value: renderedValue.current, ids: [] };
    setSnapshot((current = initialSnapshot) => ({ value: current.value, ids: [...current.ids, id] }));
  }, []);

  return { shownValue: snapshot ? snapshot.value : value, toggledIds: snapshot?.ids ?? [], markToggled };
}
