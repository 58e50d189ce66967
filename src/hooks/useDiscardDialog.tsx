import { Dialog } from "../components/overlays/Dialog";
import { useOverlay } from "../components/overlays/OverlayHost";
import { useI18n } from "../i18n/I18nContext";

/** Returns a function that asks before typed input is lost, and calls `onDiscard` if the user agrees. */
export function useDiscardDialog(): (onDiscard: () => void) => void {
  const showOverlay = useOverlay();
  const { t } = useI18n();
  return (onDiscard) =>
    showOverlay(
      <Dialog
        title={t("common.unsaved.title")}
        message={t("common.unsaved.message")}
        actions={[{ label: t("common.unsaved.discard"), variant: "destructive", onPress: onDiscard }]}
        dismissLabel={t("common.unsaved.keepEditing")}
      />,
    );
}
