import type { ReactNode } from "react";

import { Row } from "../../components/lists/Row";
import { useAppDispatch } from "../../hooks/storeHooks";
import { useI18n } from "../../i18n/I18nContext";
import { unlockDocuments } from "../../store/lock/thunks";

/** Replaces locked documents in a card or a list that also shows other things. */
export function UnlockRow(): ReactNode {
  const dispatch = useAppDispatch();
  const { t } = useI18n();
  return (
    <Row
      icon="lock-closed-outline"
      label={t("lock.unlock")}
      description={t("lock.title")}
      color="primary"
      hasChevron={false}
      onPress={() => void dispatch(unlockDocuments())}
    />
  );
}
