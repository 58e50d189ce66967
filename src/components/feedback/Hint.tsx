import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { ColorName } from "../../theme/colors";
import { getTextStyle } from "../../theme/textStyles";
import { useTheme } from "../../theme/ThemeContext";
import { SPACING } from "../../theme/tokens";
import { AppText } from "../AppText";
import { Icon, type IconName } from "../Icon";
import { useAnnouncement } from "./useAnnouncement";

interface HintProps {
  icon: IconName;
  text: string;
  color?: ColorName;
}

/** A quiet line of explanation. */
export function Hint({ icon, text, color = "textMuted" }: HintProps): ReactNode {
  const { lineHeight } = getTextStyle(useTheme(), "detail");
  return (
    <View style={styles.hint}>
      <View style={[styles.icon, { height: lineHeight }]}>
        <Icon name={icon} size={17} color={color} />
      </View>
      <AppText variant="detail" color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

/** The message below a field. A screen reader announces it when it appears. */
export function FieldError({ message }: { message: string }): ReactNode {
  useAnnouncement(message);
  return <Hint icon="alert-circle-outline" text={message} color="error" />;
}

const styles = StyleSheet.create({
  hint: { flexDirection: "row", gap: SPACING.sm, paddingHorizontal: SPACING.xs },
  icon: { justifyContent: "center" },
  text: { flex: 1 },
});
