import { useNavigation } from "@react-navigation/native";
import { memo, type ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { AppText } from "../../components/AppText";
import { Touchable } from "../../components/controls/Touchable";
import { ProgressBar } from "../../components/feedback/ProgressBar";
import type { ShoppingList } from "../../domain/shopping/shoppingList";
import { SPACING, type TextVariant } from "../../theme/tokens";
import { ItemPreview } from "./ItemPreview";
import { useListProgress } from "./useListProgress";

interface ListSummaryProps {
  list: ShoppingList;
  nameVariant: TextVariant;
  /** Also names the first items that are still needed. */
  hasPreview?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The name and progress of a list. A tap opens it. */
export const ListSummary = memo(function ListSummary({
  list,
  nameVariant,
  hasPreview = false,
  style,
}: ListSummaryProps): ReactNode {
  const navigation = useNavigation();
  const progress = useListProgress(list.id);
  return (
    <Touchable
      role="button"
      aria-label={`${list.name}, ${progress.description}`}
      onPress={() => navigation.navigate("ShoppingList", { listId: list.id })}
      style={[styles.summary, style]}
    >
      <View style={styles.content}>
        <View style={styles.nameAndCount}>
          <AppText variant={nameVariant} style={styles.name}>
            {list.name}
          </AppText>
          {progress.hasItems && (
            <AppText variant={nameVariant === "detail" ? "detail" : "body"} color="textMuted">
              {progress.text}
            </AppText>
          )}
        </View>
        {hasPreview && <ItemPreview listId={list.id} />}
        <ProgressBar fraction={progress.fraction} />
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  summary: { padding: SPACING.lg },
  content: { flex: 1, gap: 6 },
  nameAndCount: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
  },
  name: { flexShrink: 1 },
});
