import { useCallback, useEffect, useRef, useState } from "react";

import { useTheme } from "../../theme/ThemeContext";

/** Longer than the gap between the two presses of a double tap. */
export const ROW_HOLD_MS = 600;
const SIMPLE_ROW_HOLD_MS = 1500;

interface RowHold<Value> {
  /** `value` as it was before the press while a row is held, and `value` itself otherwise. */
  shownValue: Value;
  heldIds: readonly string[];
  holdRow: (id: string) => void;
}

/**
 * Keeps a list as it was for a moment after a row is ticked, while the change is already being stored. The
 * tick can be seen, and the second press of a double tap meets neither the next row nor the next occurrence.
 */
export function useRowHold<Value>(value: Value): RowHold<Value> {
  const { isSimple } = useTheme();
  const [hold, setHold] = useState<{ value: Value; ids: readonly string[] }>();
  const renderedValue = useRef(value);

  useEffect(() => {
    renderedValue.current = value;
  }, [value]);

  useEffect(() => {
    if (!hold) {
      return undefined;
    }
    const timer = setTimeout(() => setHold(undefined), isSimple ? SIMPLE_ROW_HOLD_MS : ROW_HOLD_MS);
    return () => clearTimeout(timer);
  }, [hold, isSimple]);

  const holdRow = useCallback((id: string) => {
    const emptyHold = { value: renderedValue.current, ids: [] };
    setHold((current = emptyHold) => ({ value: current.value, ids: [...current.ids, id] }));
  }, []);

  return { shownValue: hold ? hold.value : value, heldIds: hold?.ids ?? [], holdRow };
}
