import { useEffect } from "react";
import { BackHandler, Platform } from "react-native";

/** Takes over Android's back button while `onBack` is defined. The handler that was mounted last wins. */
export function useBackButton(onBack: (() => void) | undefined): void {
  useEffect(() => {
    if (Platform.OS !== "android" || !onBack) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
