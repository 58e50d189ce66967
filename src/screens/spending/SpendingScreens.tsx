import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import type { IconAction } from "../../components/controls/IconButton";
import { useI18n } from "../../i18n/I18nContext";
import { useNewReceiptAction } from "../receipts/useReceiptNavigation";
import { StackScreen } from "../shared/StackScreen";
import { TabScreen } from "../shared/TabScreen";
import { SpendingOverview } from "./SpendingOverview";

export function SpendingTabScreen(): ReactNode {
  const { t } = useI18n();
  const receiptsAction = useReceiptsAction();
  const addAction = useNewReceiptAction();
  return (
    <TabScreen title={t("common.modules.spending")} headerAction={receiptsAction} addAction={addAction}>
      <SpendingOverview />
    </TabScreen>
  );
}

export function SpendingStackScreen(): ReactNode {
  const { t } = useI18n();
  const receiptsAction = useReceiptsAction();
  const addAction = useNewReceiptAction();
  return (
    <StackScreen title={t("common.modules.spending")} headerActions={[receiptsAction]} addAction={addAction}>
      <SpendingOverview />
    </StackScreen>
  );
}

function useReceiptsAction(): IconAction {
  const navigation = useNavigation();
  const { t } = useI18n();
  return {
    icon: "receipt-outline",
    label: t("common.modules.receipts"),
    onPress: () => navigation.navigate("ReceiptList"),
  };
}
