import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated from "react-native-reanimated";

import { useTheme } from "../../theme/ThemeContext";
import { RADIUS } from "../../theme/tokens";
import { Icon } from "../Icon";

interface CheckMarkProps {
  isChecked: boolean;
  shape?: "checkbox" | "radio";
}

/** Decorative: the control around it carries the role and the state. */
export function CheckMark({ isChecked, shape = "checkbox" }: CheckMarkProps): ReactNode {
  const { colors, borderWidth, motionDuration, textScale } = useTheme();
  const size = textScale > 1 ? 32 : 26;
  return (
    <Animated.View
      style={[
        styles.mark,
        {
          width: size,
          height: size,
          borderRadius: shape === "radio" ? RADIUS.round : RADIUS.small,
          borderWidth: borderWidth + 0.5,
          borderColor: isChecked ? colors.primary : colors.outline,
          backgroundColor: isChecked ? colors.primary : colors.surface,
          transitionProperty: ["backgroundColor", "borderColor"],
          transitionDuration: motionDuration,
        },
      ]}
    >
      {isChecked && <Icon name="checkmark" size={18} color="onPrimary" />}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  mark: { alignItems: "center", justifyContent: "center" },
});
