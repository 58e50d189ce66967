import type { ReactNode } from "react";

import type { IconAction } from "../../components/controls/IconButton";
import { TitleHeader } from "../../components/layout/Headers";
import { Screen, type ScreenProps } from "./Screen";

interface TabScreenProps extends Omit<ScreenProps, "header" | "hasTabBar"> {
  title: string;
  overline?: string;
  /** Takes the place of the search icon. */
  headerAction?: IconAction;
}

/** A screen of the tab bar. Its header leads to search and to Settings. */
export function TabScreen({ title, overline, headerAction, ...screenProps }: TabScreenProps): ReactNode {
  const actions = headerAction ? [headerAction] : [];
  return (
    <Screen
      {...screenProps}
      hasTabBar
      header={<TitleHeader title={title} overline={overline} actions={actions} />}
    />
  );
}
