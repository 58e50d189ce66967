import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import type { IconAction } from "../../components/controls/IconButton";
import { TitleHeader } from "../../components/layout/Headers";
import { useI18n } from "../../i18n/I18nContext";
import { useTheme } from "../../theme/ThemeContext";
import { Screen, type ScreenProps } from "./Screen";

interface TabScreenProps extends Omit<ScreenProps, "header" | "hasTabBar"> {
  title: string;
  overline?: string;
  /** Replaces the search icon. */
  headerAction?: IconAction;
}

/** A screen of the tab bar. Its header leads to Settings and, except in Simple mode, to search. */
export function TabScreen({ title, overline, headerAction, ...screenProps }: TabScreenProps): ReactNode {
  const navigation = useNavigation();
  const { t } = useI18n();
  const { isSimple } = useTheme();
  const settingsAction: IconAction = {
    icon: "settings-outline",
    label: t("common.settings"),
    onPress: () => navigation.navigate("Settings"),
  };
  const searchAction: IconAction = {
    icon: "search-outline",
    label: t("common.search"),
    onPress: () => navigation.navigate("Search"),
  };
  const firstAction = headerAction ?? (isSimple ? undefined : searchAction);
  const actions = firstAction ? [firstAction, settingsAction] : [settingsAction];
  return (
    <Screen
      {...screenProps}
      hasTabBar
      header={<TitleHeader title={title} overline={overline} actions={actions} />}
    />
  );
}
