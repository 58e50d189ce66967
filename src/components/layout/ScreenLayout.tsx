import { useState, type ReactNode } from "react";
import { Keyboard, ScrollView, StyleSheet, View } from "react-native";
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useTheme } from "../../theme/ThemeContext";
import { MAX_CONTENT_WIDTH, SPACING } from "../../theme/tokens";

/** The space at the end of scrolling content that lets it clear the add button and the snackbar. */
export const FLOATING_CLEARANCE = 96;

/** The space kept visible below the caret: the field's frame and two lines of its error. */
const ERROR_CLEARANCE = 72;

export interface ScreenLayoutProps {
  /** Stays at the top. */
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Floats over the content, above the footer. */
  floating?: ReactNode;
  /** Set it when `children` is a list that scrolls itself. Otherwise `children` scroll, with the screen margin. */
  isList?: boolean;
  /** The tab bar already covers the bottom inset. */
  hasTabBar?: boolean;
  children: ReactNode;
}

export function ScreenLayout({
  header,
  footer,
  floating,
  isList = false,
  hasTabBar = false,
  children,
}: ScreenLayoutProps): ReactNode {
  const { colors, borderWidth } = useTheme();
  const insets = useSafeAreaInsets();
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const [footerHeight, setFooterHeight] = useState(0);

  const contentStyle = [
    styles.content,
    { paddingBottom: footer ? SPACING.xl : FLOATING_CLEARANCE + bottomInset },
  ];
  // A scrolling tab has no text field, so it skips the keyboard-aware views, which are slow to mount.
  const scrollingContent = hasTabBar ? (
    <ScrollView contentContainerStyle={contentStyle}>{children}</ScrollView>
  ) : (
    <KeyboardAwareScrollView
      bottomOffset={footerHeight - bottomInset + ERROR_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      // A field that kept the focus out of view could not be focused again to show its error.
      onScrollBeginDrag={Keyboard.dismiss}
      disableScrollOnKeyboardHide
      contentContainerStyle={contentStyle}
    >
      {children}
    </KeyboardAwareScrollView>
  );

  const bottomArea = (
    <>
      <View style={styles.floating}>{floating}</View>
      <View
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        style={[
          { paddingBottom: bottomInset },
          footer ? { backgroundColor: colors.background } : styles.emptyFooter,
        ]}
      >
        {footer && (
          <View style={[styles.footer, { borderTopWidth: borderWidth, borderColor: colors.divider }]}>
            {footer}
          </View>
        )}
      </View>
    </>
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={isList}
      // The keyboard covers the bottom inset, which the footer pads itself with.
      keyboardVerticalOffset={-bottomInset}
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      <View
        style={[
          styles.fill,
          { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
        ]}
      >
        <View style={styles.column}>
          {header}
          {/* Without a footer, the content scrolls under the home bar. */}
          <View style={[styles.fill, { marginBottom: footer ? footerHeight : 0 }]}>
            {isList ? children : scrollingContent}
          </View>
          {hasTabBar ? (
            <View style={styles.bottomArea}>{bottomArea}</View>
          ) : (
            <KeyboardStickyView enabled={!isList} offset={{ opened: bottomInset }} style={styles.bottomArea}>
              {bottomArea}
            </KeyboardStickyView>
          )}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, width: "100%", maxWidth: MAX_CONTENT_WIDTH, alignSelf: "center" },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  bottomArea: { position: "absolute", left: 0, right: 0, bottom: 0, pointerEvents: "box-none" },
  floating: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
    pointerEvents: "box-none",
  },
  emptyFooter: { pointerEvents: "none" },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
