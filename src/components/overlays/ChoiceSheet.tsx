import type { ReactNode } from "react";

import type { IconName } from "../Icon";
import { ChoiceList, type ChoiceListProps } from "../lists/ChoiceList";
import { Row } from "../lists/Row";
import { useCloseOverlay, useOverlay } from "./OverlayHost";
import { Sheet } from "./Sheet";

export function ChoiceSheet<Value>({ onChange, ...listProps }: ChoiceListProps<Value>): ReactNode {
  const close = useCloseOverlay();
  return (
    <Sheet title={listProps.label}>
      <ChoiceList
        {...listProps}
        onChange={(value) => {
          close();
          onChange(value);
        }}
      />
    </Sheet>
  );
}

/** A row that shows the chosen option, and opens a sheet with all of them. */
export function ChoiceRow<Value>({
  icon,
  ...listProps
}: ChoiceListProps<Value> & { icon: IconName }): ReactNode {
  const showOverlay = useOverlay();
  const { label, options, value } = listProps;
  return (
    <Row
      icon={icon}
      label={label}
      value={options.find((option) => option.value === value)?.label}
      onPress={() => showOverlay(<ChoiceSheet {...listProps} />)}
    />
  );
}
