import type { ReactNode } from "react";
import { View } from "react-native";

import { SPACING } from "../../theme/tokens";
import type { IconName } from "../Icon";
import { Card, DividedRows } from "../layout/Card";
import { RadioRow } from "./Row";

export interface ChoiceListProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; description?: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A short radio group in a card. It is not virtualised. */
export function ChoiceList<Value>({ label, options, value, onChange }: ChoiceListProps<Value>): ReactNode {
  return (
    <Card>
      <View role="radiogroup" aria-label={label}>
        <DividedRows inset={options.some((option) => option.icon) ? undefined : SPACING.lg}>
          {options.map(({ value: optionValue, ...text }) => (
            <RadioRow
              key={text.label}
              {...text}
              isSelected={optionValue === value}
              onPress={() => onChange(optionValue)}
            />
          ))}
        </DividedRows>
      </View>
    </Card>
  );
}
