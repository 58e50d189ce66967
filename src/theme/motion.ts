import type { CSSAnimationProperties } from "react-native-reanimated";

import type { Theme } from "./createTheme";

const ENTRANCES = {
  fade: { from: { opacity: 0 } },
  rise: { from: { opacity: 0, transform: [{ translateY: 24 }] } },
};

/** A style for a Reanimated view, which plays once on the UI thread when the view mounts. */
export function getEntranceStyle(
  { motionDuration }: Theme,
  entrance: keyof typeof ENTRANCES,
): CSSAnimationProperties | undefined {
  return motionDuration === 0
    ? undefined
    : {
        animationName: ENTRANCES[entrance],
        animationDuration: motionDuration,
        animationTimingFunction: "ease-out",
      };
}
