import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

/** The buttons at the end of a wrapping row. They stay right-aligned when they wrap. */
export function ActionRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    flexShrink: 1,
    justifyContent: "flex-end",
    marginLeft: "auto",
  },
});
