import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "../../theme/ThemeContext";
import { SPACING } from "../../theme/tokens";
import { AppText } from "../AppText";
import { ActionRow } from "../controls/ActionRow";
import { IconButton, type IconAction } from "../controls/IconButton";

function HeaderActions({ actions }: { actions: readonly IconAction[] }): ReactNode {
  return (
    <ActionRow>
      {actions.map((action) => (
        <IconButton key={action.label} {...action} />
      ))}
    </ActionRow>
  );
}

interface TitleHeaderProps {
  title: string;
  overline?: string;
  actions: readonly IconAction[];
}

/** The header of a tab. When the actions do not fit beside the title, they move above it. */
export function TitleHeader({ title, overline, actions }: TitleHeaderProps): ReactNode {
  const { isSimple, isStacked } = useTheme();
  // A large greeting never fits beside the actions, so the date shares their row instead.
  const isTitleBelow = overline !== undefined && (isSimple || isStacked);
  return (
    <View style={styles.titleHeader}>
      <View style={[styles.titleRow, isTitleBelow && styles.overlineRow]}>
        <View style={styles.titles}>
          {overline !== undefined && (
            <AppText variant="detail" color="textMuted">
              {overline}
            </AppText>
          )}
          {!isTitleBelow && <ScreenTitle>{title}</ScreenTitle>}
        </View>
        <HeaderActions actions={actions} />
      </View>
      {isTitleBelow && <ScreenTitle>{title}</ScreenTitle>}
    </View>
  );
}

export function ScreenTitle({ children }: { children: string }): ReactNode {
  return (
    <AppText role="heading" variant="title" style={styles.screenTitle}>
      {children}
    </AppText>
  );
}

interface NavigationBarProps {
  leadingAction: IconAction;
  title?: string;
  actions?: readonly IconAction[];
  trailing?: ReactNode;
}

/** The header of a screen above the tabs. */
export function NavigationBar({
  leadingAction,
  title,
  actions = [],
  trailing,
}: NavigationBarProps): ReactNode {
  const { isSimple, isStacked } = useTheme();
  return (
    <View style={styles.navigationBar}>
      <IconButton {...leadingAction} />
      {title !== undefined && (
        <AppText
          role="heading"
          variant="headline"
          // The bar does not scroll, so a second line would take its height from the form.
          maxScale={isStacked ? 1.15 : 1.3}
          style={isSimple ? styles.wrappingBarTitle : styles.barTitle}
        >
          {title}
        </AppText>
      )}
      {actions.length > 0 && <HeaderActions actions={actions} />}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  titleHeader: {
    paddingLeft: SPACING.lg + SPACING.xs,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  // "wrap-reverse" turns the cross axis around, so "flex-start" aligns to the bottom.
  titleRow: { flexDirection: "row", flexWrap: "wrap-reverse", alignItems: "flex-start" },
  overlineRow: { alignItems: "center" },
  titles: { flexShrink: 1, paddingBottom: SPACING.xs },
  screenTitle: { flexShrink: 1 },
  navigationBar: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", padding: SPACING.xs },
  barTitle: { flex: 1 },
  wrappingBarTitle: { flexShrink: 1, paddingHorizontal: SPACING.md },
});
