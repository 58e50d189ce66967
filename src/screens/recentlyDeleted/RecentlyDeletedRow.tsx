import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { Row } from "../../components/lists/Row";
import { useI18n } from "../../i18n/I18nContext";

/** The row in Settings. */
export function RecentlyDeletedRow(): ReactNode {
  const navigation = useNavigation();
  const { t } = useI18n();
  return (
    <Row
      icon="trash-outline"
      label={t("recentlyDeleted.title")}
      onPress={() => navigation.navigate("RecentlyDeleted")}
    />
  );
}
