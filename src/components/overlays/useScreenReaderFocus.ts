import { useEffect, useRef, type RefObject } from "react";
import type { Text } from "react-native";

import { useServices } from "../../services/ServicesContext";
import { useIsCovered } from "./OverlayHost";

// Longer than the entrance animation, because a screen reader skips a transparent view.
// By then a field with `autoFocus` has also reported its focus.
const FOCUS_DELAY_MS = 300;

/** Returns the ref for the text `title`. It gets the focus when it appears, changes or is uncovered. */
export function useScreenReaderFocus(title: string): RefObject<Text | null> {
  const { screenReader } = useServices();
  const isCovered = useIsCovered();
  const titleRef = useRef<Text>(null);
  useEffect(() => {
    if (isCovered) {
      return undefined;
    }
    const timer = setTimeout(() => {
      if (titleRef.current) {
        screenReader.moveFocus(titleRef.current);
      }
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isCovered, screenReader, title]);
  return titleRef;
}
