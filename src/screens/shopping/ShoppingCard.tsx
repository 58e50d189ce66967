import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { useAppSelector } from "../../hooks/storeHooks";
import { useI18n } from "../../i18n/I18nContext";
import { selectLists } from "../../store/shopping/selectors";
import { useTheme } from "../../theme/ThemeContext";
import { SPACING } from "../../theme/tokens";
import { HomeCard } from "../shared/HomeCard";
import { ListSummary } from "./ListSummary";
import { useStartNewList } from "./useStartNewList";

const MAX_LIST_COUNT = 3;

/** The card on Home. It fits half the width as well as the whole. */
export function ShoppingCard(): ReactNode {
  const navigation = useNavigation();
  const { t } = useI18n();
  const { isSimple } = useTheme();
  const lists = useAppSelector(selectLists);
  const startNewList = useStartNewList();

  return (
    <HomeCard
      icon="basket-outline"
      title={t("common.modules.shopping")}
      onOpen={() => navigation.navigate("Tabs", { screen: "Shopping" })}
      emptyPrompt={lists.length === 0 ? { label: t("shopping.startList"), onPress: startNewList } : undefined}
    >
      <View style={styles.lists}>
        {lists.slice(0, MAX_LIST_COUNT).map((list) => (
          <ListSummary
            key={list.id}
            list={list}
            nameVariant={isSimple ? "body" : "detail"}
            style={styles.summary}
          />
        ))}
        {lists.length > MAX_LIST_COUNT && (
          <AppText variant="detail" color="textMuted" style={styles.remainder}>
            {t("shopping.moreLists", { count: lists.length - MAX_LIST_COUNT })}
          </AppText>
        )}
      </View>
    </HomeCard>
  );
}

const styles = StyleSheet.create({
  lists: { paddingBottom: SPACING.md },
  summary: { paddingVertical: SPACING.xs },
  remainder: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
});
