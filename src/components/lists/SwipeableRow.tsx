import { useEffect, useLayoutEffect, useMemo, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import type { Tone } from "../../theme/colors";
import { useTheme } from "../../theme/ThemeContext";
import { SPACING } from "../../theme/tokens";
import { AppText } from "../AppText";
import type { IconAction } from "../controls/IconButton";
import { Icon } from "../Icon";

const ACTIVATION_DISTANCE = 16;
const SCROLL_DISTANCE = 12;
const TRIGGER_DISTANCE = 96;
const RESET_DELAY_MS = 250;

interface SwipeAction extends IconAction {
  tone: Tone;
}

interface SwipeableRowProps {
  /** Identifies the record. A list may reuse the row for another one in the middle of a swipe. */
  recordId: string;
  /** `children` must offer both actions to a screen reader too. */
  rightSwipe: SwipeAction;
  leftSwipe: SwipeAction;
  /** The release that ends a swipe is not a press: disable the row's controls while `isSwiping`. */
  children: (isSwiping: boolean) => ReactNode;
}

/** Runs an action when the row is released far enough to one side. Its offset always returns to 0. */
export function SwipeableRow({ recordId, rightSwipe, leftSwipe, children }: SwipeableRowProps): ReactNode {
  const { colors, motionDuration } = useTheme();
  const offset = useSharedValue(0);
  const swipedRecordId = useSharedValue<string | undefined>(undefined);
  const [phase, setPhase] = useState<"idle" | "dragging" | "resetting">("idle");
  const isSwiping = phase !== "idle";
  const { onPress: onSwipeRight } = rightSwipe;
  const { onPress: onSwipeLeft } = leftSwipe;

  useLayoutEffect(() => offset.set(0), [offset, recordId]);

  useEffect(() => {
    if (phase !== "resetting") {
      return undefined;
    }
    const timer = setTimeout(() => setPhase("idle"), RESET_DELAY_MS);
    return () => clearTimeout(timer);
  }, [phase]);

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .failOffsetY([-SCROLL_DISTANCE, SCROLL_DISTANCE])
        .onStart(() => {
          swipedRecordId.set(recordId);
          scheduleOnRN(setPhase, "dragging");
        })
        .onUpdate(({ translationX }) => {
          offset.set(swipedRecordId.get() === recordId ? translationX : 0);
        })
        .onEnd((_event, isReleased) => {
          if (isReleased && Math.abs(offset.get()) >= TRIGGER_DISTANCE) {
            scheduleOnRN(offset.get() > 0 ? onSwipeRight : onSwipeLeft);
          }
          offset.set(withTiming(0, { duration: motionDuration }));
          scheduleOnRN(setPhase, "resetting");
        }),
    [motionDuration, offset, onSwipeLeft, onSwipeRight, recordId, swipedRecordId],
  );
  const contentStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} onMoveShouldSetResponderCapture={() => isSwiping}>
        {/* These mount only during a swipe, which keeps the rows cheap to scroll. */}
        {isSwiping && <SwipeBackground action={rightSwipe} direction={1} offset={offset} />}
        {isSwiping && <SwipeBackground action={leftSwipe} direction={-1} offset={offset} />}
        <Animated.View style={[{ backgroundColor: colors.surface }, contentStyle]}>
          {children(isSwiping)}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

interface SwipeBackgroundProps {
  action: SwipeAction;
  /** The sign of the offsets that reveal it. */
  direction: 1 | -1;
  offset: SharedValue<number>;
}

function SwipeBackground({ action, direction, offset }: SwipeBackgroundProps): ReactNode {
  const { colors } = useTheme();
  // The colour reaches full strength where a release would run the action.
  const revealStyle = useAnimatedStyle(() => {
    const distance = offset.get() * direction;
    if (distance <= 0) {
      return { opacity: 0 };
    }
    return { opacity: distance < TRIGGER_DISTANCE ? 0.6 : 1 };
  });
  return (
    <Animated.View
      aria-hidden
      style={[
        StyleSheet.absoluteFill,
        styles.background,
        { backgroundColor: colors[action.tone], justifyContent: direction > 0 ? "flex-start" : "flex-end" },
        revealStyle,
      ]}
    >
      <Icon name={action.icon} color="surface" />
      <AppText variant="bodyStrong" color="surface" maxScale={1.3}>
        {action.label}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  background: { flexDirection: "row", alignItems: "center", gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
