import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { UserAction } from "../../components/controls/Button";
import { IconButton } from "../../components/controls/IconButton";
import { InlineButton } from "../../components/controls/InlineButton";
import { useTheme } from "../../theme/ThemeContext";
import { SPACING } from "../../theme/tokens";
import { useIsButtonBelow } from "./useIsButtonBelow";

interface RowWithActionProps {
  action: UserAction & { accessibleName: string };
  /** The main control of the row. */
  children: ReactNode;
}

/** A row with a second control at its end: three dots, or in Simple mode a word, which drops below at large text. */
export function RowWithAction({ action, children }: RowWithActionProps): ReactNode {
  const { isSimple } = useTheme();
  const isActionBelow = useIsButtonBelow();
  return (
    <View style={!isActionBelow && styles.row}>
      <View style={!isActionBelow && styles.main}>{children}</View>
      <View style={styles.action}>
        {isSimple ? (
          <InlineButton {...action} />
        ) : (
          <IconButton {...action} icon="ellipsis-vertical" size={18} color="textMuted" />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  main: { flex: 1 },
  action: { alignItems: "flex-end", paddingRight: SPACING.xs },
});
