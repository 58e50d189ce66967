import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { ProgressBar } from "../../components/feedback/ProgressBar";
import type { ShoppingList } from "../../domain/shopping/shoppingList";
import { SPACING } from "../../theme/tokens";
import { useListProgress } from "./useListProgress";

const MAX_SHORT_NAME_LENGTH = 30;

export function hasLongName(list: ShoppingList): boolean {
  return list.name.length > MAX_SHORT_NAME_LENGTH;
}

export function ListHeading({ list }: { list: ShoppingList }): ReactNode {
  const progress = useListProgress(list.id);
  return (
    <View style={styles.heading}>
      <View style={styles.nameAndCount}>
        <AppText
          role="heading"
          variant={hasLongName(list) ? "headline" : "title"}
          maxScale={1.3}
          style={styles.name}
        >
          {list.name}
        </AppText>
        {progress.hasItems && <AppText color="textMuted">{progress.text}</AppText>}
      </View>
      {progress.hasItems && (
        <ProgressBar fraction={progress.fraction} accessibleName={progress.description} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.xs, paddingBottom: SPACING.sm },
  name: { flexShrink: 1 },
  nameAndCount: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: SPACING.md,
  },
});
