import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { ProgressBar } from "../../components/feedback/ProgressBar";
import { ScreenTitle } from "../../components/layout/Headers";
import type { ShoppingList } from "../../domain/shopping/shoppingList";
import { SPACING } from "../../theme/tokens";
import { useListProgress } from "./useListProgress";

export function ListHeading({ list }: { list: ShoppingList }): ReactNode {
  const progress = useListProgress(list.id);
  return (
    <View style={styles.heading}>
      <View style={styles.nameAndCount}>
        <ScreenTitle>{list.name}</ScreenTitle>
        <AppText color="textMuted">{progress.text}</AppText>
      </View>
      <ProgressBar fraction={progress.fraction} accessibleName={progress.description} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.xs, paddingBottom: SPACING.xs },
  nameAndCount: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: SPACING.md,
  },
});
