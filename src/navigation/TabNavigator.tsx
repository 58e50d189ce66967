import { createBottomTabNavigator, type BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ComponentType, ReactNode } from "react";

import { useAppSelector } from "../hooks/storeHooks";
import { DocumentsScreen } from "../screens/documents/DocumentsScreen";
import { HomeScreen } from "../screens/home/HomeScreen";
import { useCameraDraftRecovery } from "../screens/photos/useCameraDraftRecovery";
import { ReceiptsTabScreen } from "../screens/receipts/ReceiptsScreens";
import { useNotificationNavigation } from "../screens/reminders/useNotificationNavigation";
import { usePermissionDialog } from "../screens/reminders/usePermissionDialog";
import { ShoppingScreen } from "../screens/shopping/ShoppingScreen";
import { SpendingTabScreen } from "../screens/spending/SpendingScreens";
import { TasksScreen } from "../screens/tasks/TasksScreen";
import { selectMode } from "../store/core/selectors";
import type { TabRoutes } from "../types/routes";
import { TabBar } from "./TabBar";
import { TABS_BY_MODE } from "./tabs";

const Tab = createBottomTabNavigator<TabRoutes>();

const TAB_SCREENS: Record<keyof TabRoutes, ComponentType> = {
  Home: HomeScreen,
  Tasks: TasksScreen,
  Shopping: ShoppingScreen,
  Receipts: ReceiptsTabScreen,
  Spending: SpendingTabScreen,
  Documents: DocumentsScreen,
};

function renderTabBar(props: BottomTabBarProps): ReactNode {
  return <TabBar {...props} />;
}

export function TabNavigator(): ReactNode {
  const mode = useAppSelector(selectMode);
  useCameraDraftRecovery();
  useNotificationNavigation();
  usePermissionDialog();
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      {TABS_BY_MODE[mode].map((name) => (
        <Tab.Screen key={name} name={name} component={TAB_SCREENS[name]} />
      ))}
    </Tab.Navigator>
  );
}
