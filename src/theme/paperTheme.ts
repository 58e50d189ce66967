// Paper's Babel plugin has no entry for `MD3LightTheme` or `MD3DarkTheme`: importing either bundles all of Paper.
import { configureFonts, DefaultTheme, type MD3Theme } from "react-native-paper";

import type { Theme } from "./createTheme";
import { FONTS } from "./tokens";

const PAPER_FONTS = configureFonts({
  config: { fontFamily: FONTS.regular, fontWeight: "normal", letterSpacing: 0 },
});

/** Sets every Paper colour role, so that no stock Material colour shows. */
export function createPaperTheme({ colors, isDark, motionDuration }: Theme): MD3Theme {
  const { surface } = colors;
  return {
    ...DefaultTheme,
    dark: isDark,
    fonts: PAPER_FONTS,
    animation: { scale: motionDuration === 0 ? 0 : 1 },
    colors: {
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.primaryContainer,
      onPrimaryContainer: colors.primary,
      secondary: colors.primary,
      onSecondary: colors.onPrimary,
      secondaryContainer: colors.surfaceMuted,
      onSecondaryContainer: colors.text,
      tertiary: colors.accent,
      onTertiary: surface,
      tertiaryContainer: colors.accentContainer,
      onTertiaryContainer: colors.accent,
      error: colors.error,
      onError: surface,
      errorContainer: colors.errorContainer,
      onErrorContainer: colors.error,
      background: colors.background,
      onBackground: colors.text,
      surface,
      onSurface: colors.text,
      surfaceVariant: colors.surfaceMuted,
      onSurfaceVariant: colors.textMuted,
      surfaceDisabled: colors.surfaceMuted,
      onSurfaceDisabled: colors.outline,
      outline: colors.outline,
      outlineVariant: colors.divider,
      inverseSurface: colors.inverseSurface,
      inverseOnSurface: colors.inverseText,
      inversePrimary: colors.inversePrimary,
      shadow: colors.scrim,
      scrim: colors.scrim,
      backdrop: colors.scrim,
      elevation: {
        level0: "transparent",
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}
