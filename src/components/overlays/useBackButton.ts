import { useEffect } from "react";
import { BackHandler, Platform } from "react-native";

import { useIsCovered } from "./OverlayHost";

/** Takes over Android's back button while `onBack` is defined and no overlay covers the caller. */
export function useBackButton(onBack: (() => void) | undefined): void {
  const isCovered = useIsCovered();
  useEffect(() => {
    if (Platform.OS !== "android" || !onBack || isCovered) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [isCovered, onBack]);
}
