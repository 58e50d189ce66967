import { useMemo, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "../../components/AppText";
import { Button } from "../../components/controls/Button";
import { EmptyState } from "../../components/feedback/EmptyState";
import { ScreenTitle } from "../../components/layout/Headers";
import { GroupedList } from "../../components/lists/GroupedList";
import { useAppSelector } from "../../hooks/storeHooks";
import { useI18n } from "../../i18n/I18nContext";
import { selectVisibleDeletions } from "../../store/recentlyDeleted/selectors";
import { SPACING } from "../../theme/tokens";
import { StackScreen } from "../shared/StackScreen";
import { DeletionRow } from "./DeletionRow";
import { useDeletionDialogs } from "./useDeletionDialogs";

export function RecentlyDeletedScreen(): ReactNode {
  const { t } = useI18n();
  const groups = useAppSelector(selectVisibleDeletions);
  const sections = useMemo(() => [{ key: "deletions", items: groups }], [groups]);
  const { openGroup, confirmPurge } = useDeletionDialogs();
  const hasDeletions = groups.length > 0;

  return (
    <StackScreen
      isList
      footer={
        hasDeletions && (
          <Button
            variant="destructive"
            icon="trash-outline"
            label={t("recentlyDeleted.purgeAll")}
            onPress={() => confirmPurge(groups, t("recentlyDeleted.purgeAllQuestion"))}
          />
        )
      }
    >
      <GroupedList
        sections={sections}
        renderItem={(group) => <DeletionRow group={group} onPress={openGroup} />}
        header={
          <>
            <ScreenTitle>{t("recentlyDeleted.title")}</ScreenTitle>
            {hasDeletions && (
              <AppText variant="detail" color="textMuted" style={styles.explanation}>
                {t("recentlyDeleted.explanation")}
              </AppText>
            )}
          </>
        }
        empty={
          <EmptyState
            illustration="archive"
            title={t("recentlyDeleted.nothing.title")}
            message={t("recentlyDeleted.nothing.message")}
          />
        }
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  explanation: { paddingBottom: SPACING.sm },
});
