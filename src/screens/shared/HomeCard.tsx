import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { Button, type UserAction } from "../../components/controls/Button";
import { Touchable } from "../../components/controls/Touchable";
import { StatusChip, type StatusChipProps } from "../../components/feedback/StatusChip";
import { Icon, type IconName } from "../../components/Icon";
import { Card } from "../../components/layout/Card";
import { useTheme } from "../../theme/ThemeContext";
import { SPACING } from "../../theme/tokens";

interface HomeCardProps {
  icon: IconName;
  title: string;
  status?: StatusChipProps;
  /** Opens the card's module. */
  onOpen: () => void;
  /** Shown in place of `children` while the module has nothing to show. */
  emptyPrompt?: UserAction;
  children?: ReactNode;
}

export function HomeCard({ icon, title, status, onOpen, emptyPrompt, children }: HomeCardProps): ReactNode {
  const { isSimple, isStacked } = useTheme();
  return (
    <Card style={styles.card}>
      <Touchable
        role="button"
        aria-label={status ? `${title}, ${status.label}` : title}
        onPress={onOpen}
        style={styles.header}
      >
        {!isSimple && !isStacked && <Icon name={icon} size={20} color="accent" />}
        <View style={styles.titleAndStatus}>
          <AppText variant="cardTitle" style={styles.title}>
            {title}
          </AppText>
          {status && (
            <View style={styles.title}>
              <StatusChip {...status} />
            </View>
          )}
        </View>
        <Icon name="chevron-forward" size={18} color="textMuted" />
      </Touchable>
      {emptyPrompt ? <Button variant="tonal" icon="add" {...emptyPrompt} style={styles.prompt} /> : children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  header: {
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  titleAndStatus: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.xs,
  },
  title: { flexShrink: 1 },
  prompt: { marginHorizontal: SPACING.lg, marginBottom: SPACING.lg },
});
