import debounce from "lodash.debounce";
import { useEffect, useMemo, useState } from "react";

const SEARCH_DELAY_MS = 150;

/** Follows `value` once typing pauses, so that a keystroke never waits for a search. */
export function useDebouncedValue<Value>(value: Value): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);
  const setAfterDelay = useMemo(() => debounce(setDebouncedValue, SEARCH_DELAY_MS), []);
  useEffect(() => {
    setAfterDelay(value);
    return setAfterDelay.cancel;
  }, [setAfterDelay, value]);
  return debouncedValue;
}
