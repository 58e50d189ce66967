import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export type TabRoutes = {
  Home: undefined;
  Tasks: undefined;
  Shopping: undefined;
  Receipts: undefined;
  Spending: undefined;
  Documents: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  FirstRun: undefined;
  Recovery: undefined;

  TaskEditor: { taskId?: string } | undefined;

  /** `itemId` is scrolled into view, and `isNew` focuses the add bar. */
  ShoppingList: { listId: string; itemId?: string; isNew?: boolean };

  /** The parameters are the initial filter. */
  ReceiptList:
    { category?: string; month?: string; currency?: string; hasActiveWarranty?: boolean } | undefined;
  SpendingOverview: undefined;
  ReceiptEditor: { receiptId?: string } | undefined;

  DocumentEditor: { documentId?: string } | undefined;
  DocumentRenewal: { documentId: string };
  PhotoViewer: { path: string; title: string; isDocument: boolean };

  Search: undefined;
  RecentlyDeleted: undefined;

  Settings: { section: "emergencyContact" } | undefined;
  ReminderHelp: undefined;
};

export type StackScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation types `useNavigation` through this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends StackRoutes {}
  }
}
