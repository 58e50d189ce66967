import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect, useLayoutEffect, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { FieldError } from "../../components/feedback/Hint";
import { useAnnouncement } from "../../components/feedback/useAnnouncement";
import { NavigationBar } from "../../components/layout/Headers";
import { ScreenLayout } from "../../components/layout/ScreenLayout";
import { useOverlay } from "../../components/overlays/OverlayHost";
import { useBackButton } from "../../components/overlays/useBackButton";
import { useAppDispatch, useAppSelector } from "../../hooks/storeHooks";
import { useI18n } from "../../i18n/I18nContext";
import { selectAreDocumentsLocked } from "../../store/lock/selectors";
import { unlockDocuments } from "../../store/lock/thunks";
import { LockedState } from "./LockedState";

/** Covers a stack screen while documents are locked. The screen stays mounted, so its draft is kept. */
export function DocumentLockGate({ children }: { children: ReactNode }): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showOverlay = useOverlay();
  const isFocused = useIsFocused();
  const isLocked = useAppSelector(selectAreDocumentsLocked);

  useEffect(() => {
    void dispatch(unlockDocuments());
  }, [dispatch]);

  // As an overlay, the cover also hides any sheet that the screen has open.
  useLayoutEffect(
    () => (isLocked && isFocused ? showOverlay(<LockCover onBack={() => navigation.goBack()} />) : undefined),
    [isLocked, isFocused, navigation, showOverlay],
  );

  // The overlay is gone before a transition ends, so the screen itself is hidden too.
  return (
    <View aria-hidden={isLocked} collapsable={false} style={[styles.fill, isLocked && styles.hidden]}>
      {children}
    </View>
  );
}

function LockCover({ onBack }: { onBack: () => void }): ReactNode {
  const { t } = useI18n();
  const notice = useAppSelector((state) => state.notice.content);
  useBackButton(onBack);
  useAnnouncement(t("lock.title"));
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={t("lock.title")}
      onAccessibilityEscape={onBack}
      style={styles.fill}
    >
      <ScreenLayout
        header={
          <NavigationBar leadingAction={{ icon: "chevron-back", label: t("common.back"), onPress: onBack }} />
        }
      >
        <LockedState />
        {/* The cover hides the snackbar, so it repeats the message of a failed prompt. */}
        {notice?.isError && <FieldError message={notice.message} />}
      </ScreenLayout>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: "none" },
});
