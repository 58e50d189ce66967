import { Ionicons, type IoniconsIconName } from "@react-native-vector-icons/ionicons/static";
import type { ReactNode } from "react";

import type { ColorName } from "../theme/colors";
import { useTheme } from "../theme/ThemeContext";

const MAX_ICON_SCALE = 1.3;

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control around it carries the accessible name. */
export function Icon({ name, size = 22, color = "text" }: IconProps): ReactNode {
  const { colors, textScale } = useTheme();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size * Math.min(textScale, MAX_ICON_SCALE)}
      color={colors[color]}
    />
  );
}
