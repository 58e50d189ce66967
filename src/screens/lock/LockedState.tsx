import type { ReactNode } from "react";

import { EmptyState } from "../../components/feedback/EmptyState";
import { useAppDispatch } from "../../hooks/storeHooks";
import { useI18n } from "../../i18n/I18nContext";
import { unlockDocuments } from "../../store/lock/thunks";

/** Replaces a screen's documents while they are locked. */
export function LockedState(): ReactNode {
  const dispatch = useAppDispatch();
  const { t } = useI18n();
  return (
    <EmptyState
      illustration="lock"
      title={t("lock.title")}
      message={t("lock.message")}
      action={{
        icon: "lock-open-outline",
        label: t("lock.unlock"),
        onPress: () => void dispatch(unlockDocuments()),
      }}
    />
  );
}
