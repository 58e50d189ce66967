import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { memo, type ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";

import { AppText } from "../components/AppText";
import { Touchable } from "../components/controls/Touchable";
import { Icon } from "../components/Icon";
import { useI18n } from "../i18n/I18nContext";
import { useTheme } from "../theme/ThemeContext";
import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from "../theme/tokens";
import type { TabRoutes } from "../types/routes";
import { TAB_APPEARANCE } from "./tabs";

// The average width that the labels of the longest language need at text scale 1.
const LABEL_WIDTH = 66;
// VoiceOver does not announce the "tab" role.
const TAB_ROLE = Platform.OS === "ios" ? "button" : "tab";

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { colors, borderWidth, contentWidth } = useTheme();
  const maxLabelScale = contentWidth / state.routes.length / LABEL_WIDTH;

  return (
    <View
      style={{
        paddingBottom: insets.bottom,
        paddingLeft: insets.left,
        paddingRight: insets.right,
        borderTopWidth: borderWidth,
        borderColor: colors.divider,
        backgroundColor: colors.surface,
      }}
    >
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => (
          <Tab
            key={route.key}
            name={route.name as keyof TabRoutes}
            isSelected={index === state.index}
            maxLabelScale={maxLabelScale}
            navigation={navigation}
          />
        ))}
      </View>
    </View>
  );
}

interface TabProps extends Pick<BottomTabBarProps, "navigation"> {
  name: keyof TabRoutes;
  isSelected: boolean;
  maxLabelScale: number;
}

const Tab = memo(function Tab({ name, isSelected, maxLabelScale, navigation }: TabProps): ReactNode {
  const { colors } = useTheme();
  const { t } = useI18n();
  const { module, icon, selectedIcon } = TAB_APPEARANCE[name];
  const label = t(`common.modules.${module}`);
  const color = isSelected ? "primary" : "textMuted";
  return (
    <Touchable
      role={TAB_ROLE}
      aria-label={label}
      aria-selected={isSelected}
      onPress={() => navigation.navigate(name)}
      style={styles.tab}
    >
      <View
        style={[styles.indicator, { backgroundColor: isSelected ? colors.primaryContainer : colors.surface }]}
      >
        <Icon name={isSelected ? selectedIcon : icon} color={color} />
      </View>
      <AppText variant="tab" color={color} maxScale={maxLabelScale}>
        {label}
      </AppText>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tabs: {
    flexDirection: "row",
    paddingHorizontal: SPACING.xs,
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: "center",
  },
  tab: {
    flexGrow: 1,
    flexDirection: "column",
    paddingTop: SPACING.sm,
    paddingBottom: 6,
    borderRadius: RADIUS.field,
  },
  indicator: { width: 54, alignItems: "center", paddingVertical: SPACING.xs, borderRadius: RADIUS.round },
});
