import type { ReactNode } from "react";
import { useImageResolution } from "react-native-zoom-toolkit";

import { EmptyState } from "../../components/feedback/EmptyState";
import { ZoomablePhoto } from "../../components/photos/ZoomablePhoto";
import { useAppDispatch } from "../../hooks/storeHooks";
import { useI18n } from "../../i18n/I18nContext";
import { useServices } from "../../services/ServicesContext";
import { sharePhoto } from "../../store/photos/thunks";
import type { StackScreenProps } from "../../types/routes";
import { DocumentLockGate } from "../lock/DocumentLockGate";
import { StackScreen } from "../shared/StackScreen";

export function PhotoViewerScreen({ route }: StackScreenProps<"PhotoViewer">): ReactNode {
  const { path, title, isDocument } = route.params;
  const dispatch = useAppDispatch();
  const { t } = useI18n();
  const uri = useServices().photoStorage.getUri(path);
  const { resolution, isFetching } = useImageResolution({ uri });
  const isMissing = !isFetching && !resolution;
  const shareAction = {
    icon: "share-outline",
    label: t("common.share"),
    onPress: () => void dispatch(sharePhoto(path)),
  } as const;

  const viewer = (
    <StackScreen title={title} headerActions={resolution ? [shareAction] : []} isList={!isMissing}>
      {resolution && <ZoomablePhoto uri={uri} resolution={resolution} accessibleName={title} />}
      {isMissing && (
        <EmptyState illustration="search" title={t("photos.missing")} message={t("photos.missingMessage")} />
      )}
    </StackScreen>
  );
  return isDocument ? <DocumentLockGate>{viewer}</DocumentLockGate> : viewer;
}
