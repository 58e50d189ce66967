import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { Button } from "../../components/controls/Button";
import type { IconAction } from "../../components/controls/IconButton";
import { Touchable } from "../../components/controls/Touchable";
import { Banner } from "../../components/feedback/Banner";
import { useAnnouncement } from "../../components/feedback/useAnnouncement";
import { Icon } from "../../components/Icon";
import { Card } from "../../components/layout/Card";
import { SectionLabel } from "../../components/layout/SectionLabel";
import { MenuSheet } from "../../components/overlays/MenuSheet";
import { useOverlay } from "../../components/overlays/OverlayHost";
import { Thumbnail } from "../../components/photos/Thumbnail";
import { useI18n } from "../../i18n/I18nContext";
import { useServices } from "../../services/ServicesContext";
import type { PhotoFailure } from "../../store/photos/thunks";
import { useTheme } from "../../theme/ThemeContext";
import { RADIUS, SPACING } from "../../theme/tokens";
import { PhotoBusyTile, PhotoSourceTiles } from "./PhotoSourceTiles";
import type { PhotoFieldBinding } from "./usePhotoForm";

const MIN_PREVIEW_HEIGHT = 168;

interface PhotoFieldProps extends PhotoFieldBinding {
  /** A heading that tells a second photo from the first. It is added to the name of each control. */
  label?: string;
  /** Puts the viewer behind the document lock. */
  isDocument?: boolean;
}

export function PhotoField({
  path,
  isBusy,
  failure,
  onPick,
  onRemove,
  label,
  isDocument = false,
}: PhotoFieldProps): ReactNode {
  const navigation = useNavigation();
  const showOverlay = useOverlay();
  const { t } = useI18n();
  const { colors, contentWidth } = useTheme();
  const getAccessibleName = (text: string): string => (label ? `${text}, ${label}` : text);
  const sourceActions: IconAction[] = [
    { icon: "camera-outline", label: t("photos.take"), onPress: () => onPick("camera") },
    { icon: "images-outline", label: t("photos.choose"), onPress: () => onPick("gallery") },
  ];

  return (
    <View style={styles.field}>
      {label !== undefined && <SectionLabel title={label} />}
      {isBusy && <PhotoBusyTile />}
      {!isBusy && path === undefined && (
        <PhotoSourceTiles actions={sourceActions} getAccessibleName={getAccessibleName} />
      )}
      {!isBusy && path !== undefined && (
        <Card>
          <Touchable
            role="button"
            aria-label={getAccessibleName(t("photos.view"))}
            onPress={() =>
              navigation.navigate("PhotoViewer", { path, title: label ?? t("photos.photo"), isDocument })
            }
          >
            <Thumbnail
              path={path}
              placeholder={<MissingPhoto />}
              style={[styles.preview, { height: Math.max(MIN_PREVIEW_HEIGHT, Math.round(contentWidth / 2)) }]}
            />
            <View style={[styles.expandBadge, { backgroundColor: colors.surface }]}>
              <Icon name="expand-outline" size={18} />
            </View>
          </Touchable>
          <View style={styles.actions}>
            <Button
              variant="text"
              icon="camera-outline"
              label={t("photos.replace")}
              accessibleName={getAccessibleName(t("photos.replace"))}
              onPress={() =>
                showOverlay(<MenuSheet title={t("photos.replaceTitle")} actions={sourceActions} />)
              }
              style={styles.action}
            />
            <Button
              variant="text"
              icon="close-circle-outline"
              label={t("photos.remove")}
              accessibleName={getAccessibleName(t("photos.remove"))}
              onPress={onRemove}
              style={styles.action}
            />
          </View>
        </Card>
      )}
      {failure && <PhotoFailureBanner failure={failure} />}
    </View>
  );
}

function MissingPhoto(): ReactNode {
  const { t } = useI18n();
  return (
    <>
      <Icon name="image-outline" size={28} color="textMuted" />
      <AppText variant="detail" color="textMuted" style={styles.missingText}>
        {t("photos.missing")}
      </AppText>
    </>
  );
}

function PhotoFailureBanner({ failure }: { failure: PhotoFailure }): ReactNode {
  const { t } = useI18n();
  const { links } = useServices();
  const message = t(`photos.failures.${failure}`);
  useAnnouncement(message);
  const isDenied = failure === "cameraDenied" || failure === "galleryDenied";
  const settingsAction = {
    label: t("common.openPhoneSettings"),
    onPress: () => void links.openSystemSettings(),
  };
  return (
    <Banner
      tone="warning"
      icon="alert-circle-outline"
      message={message}
      actions={isDenied ? [settingsAction] : []}
    />
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  preview: { flex: 1, borderWidth: 0, borderRadius: 0 },
  expandBadge: {
    position: "absolute",
    top: SPACING.sm,
    right: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADIUS.round,
  },
  missingText: { paddingHorizontal: SPACING.lg, textAlign: "center" },
  actions: { flexDirection: "row", flexWrap: "wrap" },
  action: { flexGrow: 1 },
});
