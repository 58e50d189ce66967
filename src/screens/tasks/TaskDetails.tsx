import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { Icon, type IconName } from "../../components/Icon";
import type { ColorName } from "../../theme/colors";
import { SPACING } from "../../theme/tokens";

export interface TaskDetail {
  text: string;
  icon?: IconName;
  color?: ColorName;
  /** Gives it a line of its own, in bold. */
  isProminent?: boolean;
}

export function getAccessibleName(title: string, details: readonly TaskDetail[]): string {
  return [title, ...details.map((detail) => detail.text)].join(", ");
}

interface TaskDetailsProps {
  title: string;
  details: readonly TaskDetail[];
  isDone?: boolean;
}

/** The text of a task's row. */
export function TaskDetails({ title, details, isDone = false }: TaskDetailsProps): ReactNode {
  return (
    <View style={styles.container}>
      <AppText variant="bodyStrong" color={isDone ? "textMuted" : "text"}>
        {title}
      </AppText>
      <View style={styles.details}>
        {details.map(({ text, icon, color = "textMuted", isProminent }, index) => (
          <View key={index} style={[styles.detail, isProminent && styles.prominentDetail]}>
            {icon && <Icon name={icon} size={15} color={color} />}
            <AppText variant={isProminent ? "detailStrong" : "detail"} color={color} style={styles.text}>
              {text}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  details: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.sm },
  detail: { flexDirection: "row", alignItems: "center", gap: SPACING.xs, maxWidth: "100%" },
  prominentDetail: { width: "100%", paddingTop: 2 },
  text: { flexShrink: 1 },
});
