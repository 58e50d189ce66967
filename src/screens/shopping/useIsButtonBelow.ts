import { useTheme } from "../../theme/ThemeContext";

// Below the threshold of `isStacked`, which is true in Simple mode on any 360 dp phone and would halve the visible rows.
const MIN_SIDE_BY_SIDE_WIDTH = 260;

/** Whether Simple mode's labelled button has no room beside its row or input. */
export function useIsButtonBelow(): boolean {
  const { isSimple, contentWidth, textScale } = useTheme();
  return isSimple && contentWidth / textScale < MIN_SIDE_BY_SIDE_WIDTH;
}
