import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useI18n } from "../../i18n/I18nContext";
import { useTheme } from "../../theme/ThemeContext";
import { RADIUS, SPACING } from "../../theme/tokens";
import { AppText } from "../AppText";
import { IconButton } from "../controls/IconButton";
import { Touchable } from "../controls/Touchable";
import { useAnnouncement } from "../feedback/useAnnouncement";
import { Icon } from "../Icon";

interface PeriodStepperProps {
  title: string;
  titleAccessibleName: string;
  onPressTitle: () => void;
  onStep: (direction: -1 | 1) => void;
}

/** A month or a year between an earlier and a later button. */
export function PeriodStepper({
  title,
  titleAccessibleName,
  onPressTitle,
  onStep,
}: PeriodStepperProps): ReactNode {
  const { t } = useI18n();
  const { isSimple } = useTheme();
  const [hasStepped, setHasStepped] = useState(false);
  // The focus stays on the pressed button, so a screen reader would not read the new title.
  useAnnouncement(hasStepped ? title : undefined);

  const stepPeriod = (direction: -1 | 1): void => {
    setHasStepped(true);
    onStep(direction);
  };
  const titleButton = (
    <Touchable
      role="button"
      aria-label={titleAccessibleName}
      onPress={onPressTitle}
      style={styles.titleButton}
    >
      <AppText variant="cardTitle" maxScale={1.3} style={styles.title}>
        {title}
      </AppText>
      <Icon name="chevron-down" size={16} color="textMuted" />
    </Touchable>
  );
  return (
    <View>
      {isSimple && titleButton}
      <View style={styles.row}>
        <IconButton icon="chevron-back" label={t("pickers.earlier")} onPress={() => stepPeriod(-1)} />
        {!isSimple && titleButton}
        <IconButton
          icon="chevron-forward"
          isIconTrailing
          label={t("pickers.later")}
          onPress={() => stepPeriod(1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  titleButton: {
    flexShrink: 1,
    justifyContent: "center",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.field,
  },
  title: { flexShrink: 1, textAlign: "center" },
});
