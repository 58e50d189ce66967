import { useRef } from "react";

/** Returns `run`, made to ignore a call while an earlier one is pending, as after a double tap. */
export function useSingleRun<Values extends unknown[], Result>(
  run: (...values: Values) => Promise<Result>,
): (...values: Values) => Promise<Result | undefined> {
  const isRunning = useRef(false);
  return async (...values) => {
    if (isRunning.current) {
      return undefined;
    }
    isRunning.current = true;
    try {
      return await run(...values);
    } finally {
      isRunning.current = false;
    }
  };
}
