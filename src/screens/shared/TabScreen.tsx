import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import type { IconAction } from "../../components/controls/IconButton";
import { TitleHeader } from "../../components/layout/Headers";
import { useI18n } from "../../i18n/I18nContext";
import { Screen, type ScreenProps } from "./Screen";

interface TabScreenProps extends Omit<ScreenProps, "header" | "hasTabBar"> {
  title: string;
  overline?: string;
  /** Takes the place of the search icon. */
  headerAction?: IconAction;
}

/** A screen of the tab bar. Its header leads to search and to Settings. */
export function TabScreen({ title, overline, headerAction, ...screenProps }: TabScreenProps): ReactNode {
  const navigation = useNavigation();
  const { t } = useI18n();
  const settingsAction: IconAction = {
    icon: "settings-outline",
    label: t("common.settings"),
    onPress: () => navigation.navigate("Settings"),
  };
  const actions = headerAction ? [headerAction, settingsAction] : [settingsAction];
  return (
    <Screen
      {...screenProps}
      hasTabBar
      header={<TitleHeader title={title} overline={overline} actions={actions} />}
    />
  );
}
