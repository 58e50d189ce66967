import type { ReactNode } from "react";
import { StyleSheet, type AccessibilityProps, type Role, type StyleProp, type ViewStyle } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { useTheme } from "../../theme/ThemeContext";

interface TouchableProps extends AccessibilityProps {
  role: Role;
  "aria-label": string;
  onPress: () => void;
  onLongPress?: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: it has a role, a name, the minimum target size and press feedback. */
export function Touchable({ onPress, style, children, ...props }: TouchableProps): ReactNode {
  const { colors, touchTarget } = useTheme();
  return (
    <TouchableRipple
      {...props}
      borderless
      onPress={() => onPress()}
      rippleColor={colors.pressed}
      underlayColor={colors.pressed}
      style={[styles.touchable, { minWidth: touchTarget, minHeight: touchTarget }, style]}
    >
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  // Android draws no children in a clipping view whose border width was removed, so it falls back to 0.
  touchable: { flexDirection: "row", alignItems: "center", borderWidth: 0 },
});
