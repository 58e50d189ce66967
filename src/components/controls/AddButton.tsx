import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { RADIUS, SPACING } from "../../theme/tokens";
import { Button, type UserAction } from "./Button";

/** The floating primary action of a screen. */
export function AddButton({ label, onPress }: UserAction): ReactNode {
  return (
    <View style={styles.shadow}>
      <Button label={label} icon="add" onPress={onPress} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  shadow: {
    alignSelf: "flex-end",
    borderRadius: RADIUS.round,
    boxShadow: "0 4px 14px rgba(11, 14, 20, 0.24)",
  },
  button: { borderRadius: RADIUS.round, paddingLeft: SPACING.lg + 2, paddingRight: SPACING.xl },
});
