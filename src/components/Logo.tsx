import type { ReactElement } from "react";
import { View } from "react-native";
import { SvgXml } from "react-native-svg";

import { LOGO_SVG } from "./logoSvg";

interface LogoProps {
  size: number;
}

/** Decorative: screen readers skip it. */
export function Logo({ size }: LogoProps): ReactElement {
  return (
    <View aria-hidden>
      <SvgXml xml={LOGO_SVG} width={size} height={size} />
    </View>
  );
}
