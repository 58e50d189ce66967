import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { Divider } from "react-native-paper";

import { useTheme } from "../../theme/ThemeContext";
import { RADIUS } from "../../theme/tokens";

interface CardProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Has no padding, so that rows reach its edges. */
export function Card({ style, children }: CardProps): ReactNode {
  const { colors, borderWidth } = useTheme();
  return (
    <View
      style={[
        styles.card,
        { borderWidth, borderColor: colors.divider, backgroundColor: colors.surface },
        style,
      ]}
    >
      {children}
    </View>
  );
}

/** `inset` aligns the line with the text of the rows, past their icon. */
export function RowDivider({ inset = 52 }: { inset?: number }): ReactNode {
  const { borderWidth, isHighContrast, isStacked } = useTheme();
  return <Divider style={{ height: borderWidth, marginLeft: isHighContrast || isStacked ? 0 : inset }} />;
}

/** Puts a divider between each two children. */
export function DividedRows({ inset, children }: { inset?: number; children: ReactNode }): ReactNode {
  return Children.toArray(children).map((child, index) => (
    <Fragment key={isValidElement(child) ? child.key : index}>
      {index > 0 && <RowDivider inset={inset} />}
      {child}
    </Fragment>
  ));
}

/** A card of rows with dividers. */
export function RowCard({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card>
      <DividedRows>{children}</DividedRows>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, overflow: "hidden" },
});
