import type { ReactNode } from "react";

import type { IconAction } from "../controls/IconButton";
import { RowCard } from "../layout/Card";
import { Row } from "../lists/Row";
import { useCloseOverlay } from "./OverlayHost";
import { Sheet } from "./Sheet";

export interface MenuAction extends IconAction {
  description?: string;
  isDestructive?: boolean;
}

interface MenuSheetProps {
  title: string;
  actions: readonly MenuAction[];
}

export function MenuSheet({ title, actions }: MenuSheetProps): ReactNode {
  const close = useCloseOverlay();
  return (
    <Sheet title={title}>
      <RowCard>
        {actions.map(({ isDestructive, onPress, ...text }) => (
          <Row
            key={text.label}
            {...text}
            color={isDestructive ? "error" : undefined}
            hasChevron={false}
            onPress={() => {
              close();
              onPress();
            }}
          />
        ))}
      </RowCard>
    </Sheet>
  );
}
