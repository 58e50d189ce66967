import type { ReactNode } from "react";

import { IconButton } from "../../components/controls/IconButton";
import { Dialog } from "../../components/overlays/Dialog";
import { useOverlay } from "../../components/overlays/OverlayHost";
import type { Receipt } from "../../domain/receipts/receipt";
import { useAppDispatch } from "../../hooks/storeHooks";
import { useI18n } from "../../i18n/I18nContext";
import { useServices } from "../../services/ServicesContext";
import { exportReceipts } from "../../store/receipts/thunks";

export function ExportButton({ receipts }: { receipts: readonly Receipt[] }): ReactNode {
  const dispatch = useAppDispatch();
  const showOverlay = useOverlay();
  const { t } = useI18n();
  const { files } = useServices();

  const shareAction = {
    icon: "share-outline",
    label: t("receipts.export.share"),
    onPress: () => void dispatch(exportReceipts(receipts, "shareSheet")),
  } as const;
  const saveAction = {
    variant: "tonal",
    icon: "folder-outline",
    label: t("receipts.export.save"),
    onPress: () => void dispatch(exportReceipts(receipts, "directory")),
  } as const;

  return (
    <IconButton
      icon="download-outline"
      label={t("receipts.export.label")}
      onPress={() =>
        showOverlay(
          <Dialog
            title={t("receipts.export.title", { count: receipts.length })}
            message={t("receipts.export.message")}
            actions={files.canSaveToDirectory ? [shareAction, saveAction] : [shareAction]}
          />,
        )
      }
    />
  );
}
