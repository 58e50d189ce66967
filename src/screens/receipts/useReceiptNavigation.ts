import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";

import type { UserAction } from "../../components/controls/Button";
import { useI18n } from "../../i18n/I18nContext";

/** The result is stable, so memoised rows can take it. */
export function useOpenReceipt(): (receiptId: string) => void {
  const navigation = useNavigation();
  return useCallback((receiptId) => navigation.navigate("ReceiptEditor", { receiptId }), [navigation]);
}

export function useNewReceiptAction(): UserAction {
  const navigation = useNavigation();
  const { t } = useI18n();
  return { icon: "add", label: t("receipts.new"), onPress: () => navigation.navigate("ReceiptEditor") };
}
