import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import type { UserAction } from "../../components/controls/Button";
import { RECEIPT_CATEGORIES } from "../../domain/receipts/receipt";
import { useAppSelector } from "../../hooks/storeHooks";
import { useI18n } from "../../i18n/I18nContext";
import { selectReceipts } from "../../store/receipts/selectors";
import type { StackScreenProps } from "../../types/routes";
import { StackScreen } from "../shared/StackScreen";
import { TabScreen } from "../shared/TabScreen";
import { ReceiptList } from "./ReceiptList";
import { useNewReceiptAction } from "./useReceiptNavigation";

export function ReceiptsTabScreen(): ReactNode {
  const navigation = useNavigation();
  const { t } = useI18n();
  const addAction = useAddAction();
  return (
    <TabScreen
      isList
      title={t("common.modules.receipts")}
      headerAction={{
        icon: "stats-chart-outline",
        label: t("common.modules.spending"),
        onPress: () => navigation.navigate("SpendingOverview"),
      }}
      addAction={addAction}
    >
      <ReceiptList />
    </TabScreen>
  );
}

export function ReceiptsStackScreen({ route: { params } }: StackScreenProps<"ReceiptList">): ReactNode {
  const { t } = useI18n();
  const addAction = useAddAction();
  const category = RECEIPT_CATEGORIES.find((name) => name === params?.category);
  return (
    <StackScreen isList title={t("common.modules.receipts")} addAction={addAction}>
      <ReceiptList initialFilter={{ ...params, category }} />
    </StackScreen>
  );
}

/** Undefined while there are no receipts, because the empty state has the same button. */
function useAddAction(): UserAction | undefined {
  const action = useNewReceiptAction();
  return useAppSelector((state) => selectReceipts(state).length > 0) ? action : undefined;
}
