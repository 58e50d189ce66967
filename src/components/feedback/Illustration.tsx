import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle, Ellipse, G, Path, Rect } from "react-native-svg";

import type { Colors } from "../../theme/colors";
import { useTheme } from "../../theme/ThemeContext";

// Each drawing fills the middle of a 200 by 160 view box, and inherits its stroke and fill.
const DRAWINGS = {
  tasks: (colors: Colors) => (
    <>
      <Rect x={62} y={28} width={76} height={102} rx={12} />
      <Rect
        x={84}
        y={21}
        width={32}
        height={15}
        rx={6}
        fill={colors.accentContainer}
        stroke={colors.accent}
      />
      <Rect x={74} y={51} width={14} height={14} rx={4} fill={colors.primary} />
      <Path d="M77.5 58l3 3 4.5-6" fill="none" stroke={colors.onPrimary} strokeWidth={2} />
      <Rect x={74} y={76} width={14} height={14} rx={4} />
      <Rect x={74} y={101} width={14} height={14} rx={4} />
      <Path d="M98 58h28M98 83h22M98 108h26" />
    </>
  ),
  allDone: (colors: Colors) => (
    <>
      <Path d="M128 78h6a13 13 0 0 1 0 26h-9" fill="none" />
      <Path d="M64 68h64v28a28 28 0 0 1-28 28h-8a28 28 0 0 1-28-28z" />
      <Path d="M54 131h86" />
      <Path d="M85 95l8 8 15-17" fill="none" stroke={colors.accent} strokeWidth={3.5} />
      <Path
        d="M82 56c-7-9 7-12 0-22M97 56c-7-11 7-16 0-30M112 56c-7-9 7-12 0-22"
        fill="none"
        stroke={colors.accent}
      />
    </>
  ),
  shopping: (colors: Colors) => (
    <>
      <G fill={colors.accentContainer} stroke={colors.accent}>
        <Rect x={108} y={24} width={20} height={66} rx={10} transform="rotate(20 118 57)" />
        <Path d="M120 40l7 5M116 51l7 5" />
      </G>
      <G fill={colors.successContainer} stroke={colors.success}>
        <Circle cx={84} cy={66} r={17} />
        <Path d="M84 49c-1-9 5-14 13-14 0 8-5 13-13 14z" />
      </G>
      <Path d="M58 82h84l-8 39a11 11 0 0 1-11 9H77a11 11 0 0 1-11-9z" />
      <Rect x={51} y={72} width={98} height={13} rx={6.5} />
      <Path d="M82 98l2 19M100 98v19M118 98l-2 19" />
    </>
  ),
  receipts: (colors: Colors) => (
    <>
      <Path d="M66 34a10 10 0 0 1 10-10h46a10 10 0 0 1 10 10v96l-11-7-11 7-11-7-11 7-11-7-11 7z" />
      <Path d="M86 44h26M79 64h22M113 64h6M79 78h16M113 78h6M79 100h14" />
      <Circle cx={132} cy={108} r={18} fill={colors.accentContainer} stroke={colors.accent} />
      <Path d="M124 108l6 6 10-12" fill="none" stroke={colors.accent} />
    </>
  ),
  spending: (colors: Colors) => (
    <>
      <Rect x={56} y={90} width={24} height={40} rx={7} />
      <Rect x={88} y={68} width={24} height={62} rx={7} />
      <Rect x={120} y={44} width={24} height={86} rx={7} fill={colors.primary} />
      <Circle cx={72} cy={54} r={16} fill={colors.accentContainer} stroke={colors.accent} />
      <Circle cx={72} cy={54} r={8} fill="none" stroke={colors.accent} />
    </>
  ),
  documents: (colors: Colors) => (
    <>
      <G transform="rotate(-9 84 76)">
        <Rect x={54} y={28} width={64} height={90} rx={10} fill={colors.primary} />
        <G fill="none" stroke={colors.onPrimary} strokeWidth={2}>
          <Circle cx={86} cy={60} r={15} />
          <Ellipse cx={86} cy={60} rx={6.5} ry={15} />
          <Path d="M71 60h30" />
        </G>
      </G>
      <Rect x={82} y={84} width={72} height={46} rx={9} />
      <G fill={colors.accentContainer} stroke={colors.accent}>
        <Circle cx={102} cy={101} r={6} />
        <Path d="M92 119a10 9 0 0 1 20 0z" />
      </G>
      <Path d="M122 101h21M122 113h14" />
    </>
  ),
  search: (colors: Colors) => (
    <>
      <Rect x={58} y={26} width={68} height={92} rx={11} />
      <Path d="M72 48h40M72 64h24M72 80h12" />
      <Path d="M132 110l17 17" stroke={colors.accent} strokeWidth={7} />
      <Circle cx={115} cy={93} r={23} fill={colors.accentContainer} stroke={colors.accent} />
      <Path d="M102 92a13 13 0 0 1 12-12" fill="none" stroke={colors.accent} />
    </>
  ),
  archive: (colors: Colors) => (
    <>
      <G fill={colors.accentContainer} stroke={colors.accent} transform="rotate(8 100 50)">
        <Rect x={79} y={26} width={44} height={54} rx={7} />
        <Path d="M90 40h22M90 51h14" />
      </G>
      <Path d="M62 78h76v41a11 11 0 0 1-11 11H73a11 11 0 0 1-11-11z" />
      <Rect x={55} y={62} width={90} height={20} rx={7} />
      <Path d="M88 100h24" strokeWidth={5} />
    </>
  ),
  lock: (colors: Colors) => (
    <>
      <Path d="M79 70V52a21 21 0 0 1 42 0v18" fill="none" stroke={colors.accent} strokeWidth={6} />
      <Rect x={62} y={68} width={76} height={62} rx={14} />
      <Circle cx={100} cy={94} r={6} fill={colors.primary} />
      <Path d="M100 98v12" strokeWidth={5} />
    </>
  ),
};

export type IllustrationName = keyof typeof DRAWINGS;

export function Illustration({ name, width }: { name: IllustrationName; width: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={width} height={width * 0.8} viewBox="0 0 200 160">
        <Path
          d="M28 88C24 46 58 8 104 10s74 34 70 76-36 66-78 64-64-24-68-62z"
          fill={colors.primaryContainer}
        />
        <Path
          d="M168 18q2 9 10 11-8 2-10 11-2-9-10-11 8-2 10-11zM22 112q1.5 6 7 8-5.5 2-7 8-1.5-6-7-8 5.5-2 7-8z"
          fill={colors.accent}
          opacity={0.6}
        />
        <G
          fill={colors.surface}
          stroke={colors.primary}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          {DRAWINGS[name](colors)}
        </G>
      </Svg>
    </View>
  );
}
