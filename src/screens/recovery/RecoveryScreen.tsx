import type { ReactNode } from "react";

import { Button } from "../../components/controls/Button";
import { EmptyState } from "../../components/feedback/EmptyState";
import { RowCard } from "../../components/layout/Card";
import { Row } from "../../components/lists/Row";
import { Dialog } from "../../components/overlays/Dialog";
import { useOverlay } from "../../components/overlays/OverlayHost";
import { useAppDispatch, useAppSelector } from "../../hooks/storeHooks";
import { useI18n } from "../../i18n/I18nContext";
import { retryLoadingData } from "../../store/backup/recoveryThunks";
import { selectLoadFailure } from "../../store/backup/selectors";
import { startFirstRun } from "../../store/core/actions";
import { useMakeBackup } from "../backup/useMakeBackup";
import { useRestoreBackup } from "../backup/useRestoreBackup";
import { useSingleRun } from "../backup/useSingleRun";
import { Screen } from "../shared/Screen";

/** Replaces the app while the stored data cannot be loaded. Nothing here writes without a confirmation. */
export function RecoveryScreen(): ReactNode {
  const { t } = useI18n();
  const dispatch = useAppDispatch();
  const showOverlay = useOverlay();
  const failure = useAppSelector(selectLoadFailure);
  const makeBackup = useMakeBackup();
  const restoreBackup = useRestoreBackup();
  const retryLoading = useSingleRun(() => dispatch(retryLoadingData()));
  if (!failure) {
    return null;
  }

  const askToStartAgain = (): void => {
    showOverlay(
      <Dialog
        title={t("recovery.startAgain.question")}
        message={t("recovery.startAgain.explanation")}
        actions={[
          {
            label: t("recovery.startAgain.confirm"),
            variant: "destructive",
            onPress: () => dispatch(startFirstRun()),
          },
        ]}
      />,
    );
  };

  return (
    <Screen footer={<Button label={t("common.tryAgain")} onPress={retryLoading} />}>
      <EmptyState
        illustration="archive"
        title={t(`recovery.failures.${failure}.title`)}
        message={t(`recovery.failures.${failure}.message`)}
      />
      <RowCard>
        <Row icon="download-outline" label={t("recovery.export")} onPress={() => void makeBackup()} />
        <Row icon="refresh-outline" label={t("backup.restore.action")} onPress={restoreBackup} />
        {failure === "missingIndex" && (
          <Row icon="trash-outline" label={t("recovery.startAgain.action")} onPress={askToStartAgain} />
        )}
      </RowCard>
    </Screen>
  );
}
