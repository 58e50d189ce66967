import type { ReactNode } from "react";

import type { LocalDate, YearMonth } from "../../domain/dates";
import { Button, type UserAction } from "../controls/Button";
import { useCloseOverlay } from "../overlays/OverlayHost";
import { Sheet } from "../overlays/Sheet";
import { MonthPicker } from "./MonthPicker";

interface MonthSheetProps {
  title: string;
  value?: YearMonth;
  today: LocalDate;
  onChange: (month: YearMonth) => void;
  /** A button below the months, which closes the sheet and then acts. */
  resetAction?: UserAction;
}

export function MonthSheet({ title, value, today, onChange, resetAction }: MonthSheetProps): ReactNode {
  const close = useCloseOverlay();
  return (
    <Sheet title={title}>
      <MonthPicker
        value={value}
        today={today}
        initialStep="month"
        onSelect={(month) => {
          close();
          onChange(month);
        }}
      />
      {resetAction && (
        <Button
          variant="text"
          label={resetAction.label}
          onPress={() => {
            close();
            resetAction.onPress();
          }}
        />
      )}
    </Sheet>
  );
}
