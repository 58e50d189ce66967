import { memo, type ReactNode } from "react";

import type { IconName } from "../../components/Icon";
import { Row } from "../../components/lists/Row";
import type { DeletionGroup, TargetEntry } from "../../domain/recentlyDeleted/deletionGroups";
import { useAppSelector } from "../../hooks/storeHooks";
import { useI18n } from "../../i18n/I18nContext";
import { selectNow } from "../../store/core/selectors";
import { selectAreDocumentsLocked } from "../../store/lock/selectors";
import { useTheme } from "../../theme/ThemeContext";
import { describeDaysLeft, describeDeletionKind, describeDeletionName } from "./describeDeletion";

const ICON_BY_COLLECTION: Record<TargetEntry["collection"], IconName> = {
  tasks: "checkmark-circle-outline",
  lists: "list-outline",
  items: "basket-outline",
  receipts: "receipt-outline",
  documents: "id-card-outline",
};

interface DeletionRowProps {
  group: DeletionGroup;
  onPress: (group: DeletionGroup) => void;
}

export const DeletionRow = memo(function DeletionRow({ group, onPress }: DeletionRowProps): ReactNode {
  const i18n = useI18n();
  const separator = useTheme().isStacked ? "\n" : " · ";
  const { collection } = group.target;
  const { instant: now } = useAppSelector(selectNow);
  const isLocked = useAppSelector(selectAreDocumentsLocked) && collection === "documents";
  const daysLeftText = describeDaysLeft(i18n, group, now);
  return isLocked ? (
    <Row
      icon="lock-closed-outline"
      label={i18n.t("recentlyDeleted.lockedDocument")}
      description={daysLeftText}
      onPress={() => onPress(group)}
    />
  ) : (
    <Row
      icon={ICON_BY_COLLECTION[collection]}
      label={describeDeletionName(i18n, group)}
      description={[describeDeletionKind(i18n, group), daysLeftText].join(separator)}
      onPress={() => onPress(group)}
    />
  );
});
