import { useMemo, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { UserAction } from "../../components/controls/Button";
import { EmptyState } from "../../components/feedback/EmptyState";
import { GroupedList } from "../../components/lists/GroupedList";
import { useAppSelector } from "../../hooks/storeHooks";
import { useI18n } from "../../i18n/I18nContext";
import { selectLists } from "../../store/shopping/selectors";
import { SPACING } from "../../theme/tokens";
import { TabScreen } from "../shared/TabScreen";
import { ListSummary } from "./ListSummary";
import { RowWithAction } from "./RowWithAction";
import { useListMenu } from "./useListMenu";
import { useStartNewList } from "./useStartNewList";

export function ShoppingScreen(): ReactNode {
  const { t } = useI18n();
  const lists = useAppSelector(selectLists);
  const sections = useMemo(() => [{ key: "lists", items: lists }], [lists]);
  const openMenu = useListMenu();
  const addAction: UserAction = { label: t("shopping.newList"), icon: "add", onPress: useStartNewList() };

  return (
    <TabScreen
      title={t("common.modules.shopping")}
      isList
      addAction={lists.length > 0 ? addAction : undefined}
    >
      <GroupedList
        sections={sections}
        hasSeparateCards
        renderItem={(list) => (
          <RowWithAction
            action={{
              label: t("shopping.menu.open"),
              accessibleName: t("shopping.menu.openFor", { name: list.name }),
              onPress: () => openMenu(list),
            }}
          >
            <ListSummary list={list} nameVariant="cardTitle" hasPreview style={styles.summary} />
          </RowWithAction>
        )}
        empty={
          <EmptyState
            illustration="shopping"
            title={t("shopping.noLists.title")}
            message={t("shopping.noLists.message")}
            action={addAction}
          />
        }
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  summary: { paddingRight: SPACING.sm, paddingBottom: SPACING.lg + SPACING.xs },
});
