import type { ComponentProps, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useI18n } from "../../i18n/I18nContext";
import { SPACING } from "../../theme/tokens";
import { AppText } from "../AppText";
import { Button } from "../controls/Button";
import { useCloseOverlay } from "./OverlayHost";
import { Sheet } from "./Sheet";

interface DialogProps {
  title: string;
  message?: string;
  /** Each closes the dialog, then acts. */
  actions?: readonly ComponentProps<typeof Button>[];
  /** The label of the last button, which only closes. The default is "Cancel", or "OK" with no `actions`. */
  dismissLabel?: string;
  onDismiss?: () => void;
  children?: ReactNode;
}

/** A question or a message. */
export function Dialog({
  title,
  message,
  actions = [],
  dismissLabel,
  onDismiss,
  children,
}: DialogProps): ReactNode {
  const { t } = useI18n();
  const close = useCloseOverlay();
  const hasActions = actions.length > 0;
  const closeAndRun = (callback?: () => void) => (): void => {
    close();
    callback?.();
  };

  return (
    <Sheet title={title} hasCloseButton={false} onRequestClose={closeAndRun(onDismiss)}>
      {message !== undefined && (
        <AppText color="textMuted" style={styles.message}>
          {message}
        </AppText>
      )}
      {children}
      <View style={styles.actions}>
        {actions.map((action) => (
          <Button key={action.label} {...action} onPress={closeAndRun(action.onPress)} />
        ))}
        <Button
          variant={hasActions ? "text" : "primary"}
          label={dismissLabel ?? t(hasActions ? "common.cancel" : "common.ok")}
          onPress={closeAndRun(onDismiss)}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: SPACING.xs },
  actions: { gap: SPACING.sm, paddingTop: SPACING.sm },
});
