import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";

import type { ColorName } from "../../theme/colors";
import { useTheme } from "../../theme/ThemeContext";
import { RADIUS, SPACING } from "../../theme/tokens";
import { AppText } from "../AppText";
import { CheckMark } from "../controls/CheckMark";
import { Touchable } from "../controls/Touchable";
import { Icon, type IconName } from "../Icon";
import { LabelAndValue } from "./LabelAndValue";

interface RowTextProps {
  icon?: IconName;
  label: string;
  /** A second line below the label. */
  description?: string;
  value?: string;
  color?: ColorName;
}

function RowText({ icon, label, description, value, color }: RowTextProps): ReactNode {
  const { isStacked } = useTheme();
  return (
    <>
      {icon && !isStacked && <Icon name={icon} color={color ?? "accent"} />}
      <View style={styles.texts}>
        <LabelAndValue label={label} labelColor={color} value={value} />
        {description !== undefined && (
          <AppText variant="detail" color="textMuted">
            {description}
          </AppText>
        )}
      </View>
    </>
  );
}

function getAccessibleName({ label, value, description }: RowTextProps): string {
  return [label, value, description].filter(Boolean).join(", ");
}

interface RowProps extends RowTextProps {
  onPress: () => void;
  /** Clear it for a row that acts at once and opens nothing. */
  hasChevron?: boolean;
}

export function Row({ onPress, hasChevron = true, ...text }: RowProps): ReactNode {
  return (
    <Touchable role="button" aria-label={getAccessibleName(text)} onPress={onPress} style={styles.row}>
      <RowText {...text} />
      {hasChevron && (
        <View style={styles.chevron}>
          <Icon name="chevron-forward" size={18} color="textMuted" />
        </View>
      )}
    </Touchable>
  );
}

export function StaticRow(text: RowTextProps): ReactNode {
  return (
    <View accessible style={[styles.row, styles.staticRow]}>
      <RowText {...text} />
    </View>
  );
}

interface RadioRowProps extends RowTextProps {
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({ isSelected, onPress, ...text }: RadioRowProps): ReactNode {
  return (
    <Touchable
      role="radio"
      aria-label={getAccessibleName(text)}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.row}
    >
      <RowText {...text} />
      <CheckMark shape="radio" isChecked={isSelected} />
    </Touchable>
  );
}

interface SwitchRowProps extends Omit<RowTextProps, "value"> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, which gives unsteady hands a large target. */
export function SwitchRow({ isOn, onChange, ...text }: SwitchRowProps): ReactNode {
  const { colors, motionDuration, isHighContrast } = useTheme();
  const offColor = isHighContrast ? colors.surfaceMuted : colors.outline;
  const offThumbColor = isHighContrast ? colors.outline : colors.surface;
  return (
    <Touchable
      role="switch"
      aria-label={text.label}
      accessibilityHint={text.description}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <RowText {...text} />
      <View
        style={[
          styles.track,
          {
            backgroundColor: isOn ? colors.primary : offColor,
            borderColor: isOn ? colors.primary : colors.outline,
          },
        ]}
      >
        <Animated.View
          style={[
            styles.thumb,
            {
              backgroundColor: isOn ? colors.onPrimary : offThumbColor,
              transform: [{ translateX: isOn ? 20 : 0 }],
              transitionProperty: "transform",
              transitionDuration: motionDuration,
            },
          ]}
        >
          {isOn && <Icon name="checkmark" size={14} color="primary" />}
        </Animated.View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: 14, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.lg },
  staticRow: { flexDirection: "row", alignItems: "center" },
  chevron: { marginLeft: -SPACING.sm, marginRight: -SPACING.xs },
  texts: { flex: 1 },
  track: { width: 50, padding: 1, marginVertical: -SPACING.xs, borderWidth: 2, borderRadius: RADIUS.round },
  thumb: {
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.round,
  },
});
