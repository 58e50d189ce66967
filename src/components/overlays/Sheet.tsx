import type { ReactNode } from "react";
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { getEntranceStyle } from "../../theme/motion";
import { useTheme } from "../../theme/ThemeContext";
import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from "../../theme/tokens";
import { useCloseOverlay } from "./OverlayHost";
import { SheetHeader } from "./SheetHeader";
import { useBackButton } from "./useBackButton";

const MIN_HEIGHT_FOR_FIXED_HEADER = 480;

interface SheetProps {
  title: string;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  /** Set it when `children` is a list that scrolls itself. The sheet then takes the full height. */
  isList?: boolean;
  /** Clear it when the sheet's own buttons include a way out. */
  hasCloseButton?: boolean;
  /** Replaces closing as the effect of the close button, the backdrop and Android's back button. */
  onRequestClose?: () => void;
  children?: ReactNode;
}

/** The frame of every dialog, menu and picker. Show it with `useOverlay`. */
export function Sheet({
  title,
  footer,
  isList = false,
  hasCloseButton = true,
  onRequestClose,
  children,
}: SheetProps): ReactNode {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const closeOverlay = useCloseOverlay();
  const requestClose = onRequestClose ?? closeOverlay;
  useBackButton(requestClose);

  // At large text or in landscape, a fixed header would leave no room for a field above the keyboard.
  const isSpaceLimited = theme.isStacked || windowHeight < MIN_HEIGHT_FOR_FIXED_HEADER;
  const isHeaderFixed = isList || (hasCloseButton && !isSpaceLimited);
  // With limited space and in Simple mode, the content usually scrolls behind the footer.
  const hasFooterDivider = isSpaceLimited || theme.isSimple;
  const header = <SheetHeader title={title} onClose={hasCloseButton ? requestClose : undefined} />;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[
        styles.container,
        { paddingTop: insets.top + SPACING.lg, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          { backgroundColor: theme.colors.scrim },
          getEntranceStyle(theme, "fade"),
        ]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={() => requestClose()} style={styles.fill} />
      </Animated.View>
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={requestClose}
        style={[
          styles.sheet,
          isList && styles.fill,
          { paddingBottom: insets.bottom, backgroundColor: theme.colors.background },
          // A dark sheet is as dark as the scrim, so it needs an edge.
          (theme.isDark || theme.isHighContrast) && {
            boxShadow: `0 0 0 ${theme.borderWidth}px ${theme.colors.divider}`,
          },
          getEntranceStyle(theme, "rise"),
        ]}
      >
        {isHeaderFixed && header}
        {isList ? (
          <View style={styles.fill}>{children}</View>
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled" style={styles.scrollView}>
            {!isHeaderFixed && header}
            <View style={styles.content}>{children}</View>
          </ScrollView>
        )}
        {footer && (
          <View
            style={[
              styles.footer,
              hasFooterDivider && { borderTopWidth: theme.borderWidth, borderColor: theme.colors.divider },
            ]}
          >
            {footer}
          </View>
        )}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  container: { flex: 1, justifyContent: "flex-end" },
  sheet: {
    flexShrink: 1,
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: "center",
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  scrollView: { flexGrow: 0 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.lg,
  },
});
