import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { Illustration } from "../../components/feedback/Illustration";
import { useI18n } from "../../i18n/I18nContext";
import { useTheme } from "../../theme/ThemeContext";
import { SPACING } from "../../theme/tokens";

const ILLUSTRATION_WIDTH = 104;

/** The empty state of the tasks on Home. */
export function NoTasksMessage({ state }: { state: "empty" | "allDone" }): ReactNode {
  const { t } = useI18n();
  const { isStacked } = useTheme();
  return (
    <View style={styles.container}>
      {!isStacked && (
        <Illustration name={state === "empty" ? "tasks" : "allDone"} width={ILLUSTRATION_WIDTH} />
      )}
      <AppText color="textMuted" style={styles.message}>
        {t(`tasks.${state}.message`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  message: { flex: 1 },
});
