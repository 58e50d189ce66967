import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { DividedRows } from "../../components/layout/Card";
import { useAppSelector } from "../../hooks/storeHooks";
import { useI18n } from "../../i18n/I18nContext";
import { selectToday } from "../../store/core/selectors";
import { selectEndingWarranties } from "../../store/receipts/selectors";
import { useTheme } from "../../theme/ThemeContext";
import { SPACING } from "../../theme/tokens";
import { HomeCard } from "../shared/HomeCard";
import { RECEIPT_ROW_INSET, ReceiptRow } from "./ReceiptRow";
import { useOpenReceipt } from "./useReceiptNavigation";

const MAX_ROW_COUNT = 3;

/** The Home card of the warranties in their last days. It shows nothing when there are none. */
export function WarrantyCard(): ReactNode {
  const navigation = useNavigation();
  const { t } = useI18n();
  const { isStacked } = useTheme();
  const openReceipt = useOpenReceipt();
  const receipts = useAppSelector(selectEndingWarranties);
  const today = useAppSelector(selectToday);
  if (receipts.length === 0) {
    return null;
  }

  return (
    <HomeCard
      icon="shield-checkmark-outline"
      title={t("receipts.warranty.ending", { count: receipts.length })}
      onOpen={() => navigation.navigate("ReceiptList", { hasActiveWarranty: true })}
    >
      <DividedRows inset={isStacked ? SPACING.lg : RECEIPT_ROW_INSET}>
        {receipts.slice(0, MAX_ROW_COUNT).map((receipt) => (
          <ReceiptRow key={receipt.id} receipt={receipt} today={today} onPress={openReceipt} />
        ))}
      </DividedRows>
    </HomeCard>
  );
}
