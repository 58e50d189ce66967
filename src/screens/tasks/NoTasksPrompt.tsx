import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { Button } from "../../components/controls/Button";
import { Illustration } from "../../components/feedback/Illustration";
import { useAppSelector } from "../../hooks/storeHooks";
import { useI18n } from "../../i18n/I18nContext";
import { selectHasTasks } from "../../store/tasks/selectors";
import { useTheme } from "../../theme/ThemeContext";
import { SPACING } from "../../theme/tokens";

const ILLUSTRATION_WIDTH = 96;

/** Fills the tasks card on Home while no task is open. */
export function NoTasksPrompt(): ReactNode {
  const navigation = useNavigation();
  const { t } = useI18n();
  const { isStacked } = useTheme();
  const isAllDone = useAppSelector(selectHasTasks);
  return (
    <View style={styles.container}>
      {!isStacked && <Illustration name={isAllDone ? "allDone" : "tasks"} width={ILLUSTRATION_WIDTH} />}
      <View style={styles.content}>
        <AppText variant="detail" color="textMuted">
          {t(isAllDone ? "tasks.allDone.message" : "tasks.empty.message")}
        </AppText>
        <Button
          variant="tonal"
          icon="add"
          label={t(isAllDone ? "tasks.card.addAnother" : "tasks.addFirst")}
          onPress={() => navigation.navigate("TaskEditor")}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg,
  },
  content: { flex: 1, gap: SPACING.sm },
});
