import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import type { IconAction } from "../../components/controls/IconButton";
import { NavigationBar } from "../../components/layout/Headers";
import { useI18n } from "../../i18n/I18nContext";
import { Screen, type ScreenProps } from "./Screen";

interface StackScreenProps extends Omit<ScreenProps, "header" | "hasTabBar"> {
  /** A small title in the bar. Most screens start their content with a `ScreenTitle` instead. */
  title?: string;
  headerActions?: readonly IconAction[];
  /** Fills the bar in place of `title`. */
  headerContent?: ReactNode;
}

/** A screen above the tabs, with a back button. */
export function StackScreen({
  title,
  headerActions,
  headerContent,
  ...screenProps
}: StackScreenProps): ReactNode {
  const navigation = useNavigation();
  const { t } = useI18n();
  const backAction: IconAction = {
    icon: "chevron-back",
    label: t("common.back"),
    onPress: () => navigation.goBack(),
  };
  return (
    <Screen
      {...screenProps}
      header={
        <NavigationBar
          leadingAction={backAction}
          title={title}
          actions={headerActions}
          trailing={headerContent}
        />
      }
    />
  );
}
