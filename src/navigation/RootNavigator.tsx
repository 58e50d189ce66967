import { DefaultTheme, NavigationContainer, type Theme as NavigationTheme } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useMemo, type ReactNode } from "react";

import { useAppSelector } from "../hooks/storeHooks";
import { DocumentEditorScreen } from "../screens/documents/DocumentEditorScreen";
import { DocumentRenewalScreen } from "../screens/documents/DocumentRenewalScreen";
import { FirstRunScreen } from "../screens/firstRun/FirstRunScreen";
import { PhotoViewerScreen } from "../screens/photos/PhotoViewerScreen";
import { ReceiptEditorScreen } from "../screens/receipts/ReceiptEditorScreen";
import { ReceiptsStackScreen } from "../screens/receipts/ReceiptsScreens";
import { RecentlyDeletedScreen } from "../screens/recentlyDeleted/RecentlyDeletedScreen";
import { RecoveryScreen } from "../screens/recovery/RecoveryScreen";
import { ReminderHelpScreen } from "../screens/reminders/ReminderHelpScreen";
import { SearchScreen } from "../screens/search/SearchScreen";
import { SettingsScreen } from "../screens/settings/SettingsScreen";
import { ShoppingListScreen } from "../screens/shopping/ShoppingListScreen";
import { SpendingStackScreen } from "../screens/spending/SpendingScreens";
import { TaskEditorScreen } from "../screens/tasks/editor/TaskEditorScreen";
import { useTheme } from "../theme/ThemeContext";
import type { StackRoutes } from "../types/routes";
import { TabNavigator } from "./TabNavigator";

const Stack = createNativeStackNavigator<StackRoutes>();

// From iOS 26 a swipe anywhere goes back, which competes with swiping a task and panning a photo.
const EDGE_BACK_GESTURE = { fullScreenGestureEnabled: false };

export function RootNavigator(): ReactNode {
  const status = useAppSelector((state) => state.storage.status);
  const replacementCount = useAppSelector((state) => state.replacementCount);
  const { colors, isDark, motionDuration } = useTheme();
  const navigationTheme = useMemo<NavigationTheme>(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, isDark],
  );

  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: motionDuration === 0 ? "none" : "default" }}
      >
        {status === "firstRun" && <Stack.Screen name="FirstRun" component={FirstRunScreen} />}
        {status === "recovery" && <Stack.Screen name="Recovery" component={RecoveryScreen} />}
        {status === "ready" && (
          <Stack.Group>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            {/* A restore closes these, because saving would write a replaced record back with its removed photos. */}
            <Stack.Group navigationKey={String(replacementCount)}>
              <Stack.Screen
                name="TaskEditor"
                component={TaskEditorScreen}
                getId={({ params }) => params?.taskId}
              />
              <Stack.Screen
                name="DocumentEditor"
                component={DocumentEditorScreen}
                getId={({ params }) => params?.documentId}
              />
              <Stack.Screen name="DocumentRenewal" component={DocumentRenewalScreen} />
              <Stack.Screen name="ReceiptEditor" component={ReceiptEditorScreen} />
              <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} options={EDGE_BACK_GESTURE} />
            </Stack.Group>
            <Stack.Screen name="ShoppingList" component={ShoppingListScreen} />
            <Stack.Screen name="ReceiptList" component={ReceiptsStackScreen} />
            <Stack.Screen name="SpendingOverview" component={SpendingStackScreen} />
            <Stack.Screen name="Search" component={SearchScreen} options={EDGE_BACK_GESTURE} />
            <Stack.Screen name="RecentlyDeleted" component={RecentlyDeletedScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="ReminderHelp" component={ReminderHelpScreen} />
          </Stack.Group>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
