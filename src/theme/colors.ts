import palette from "./palette.json";

export type ColorScheme = keyof typeof palette.neutrals;
type ColourTheme = (typeof palette.colourThemes)[number];

export type Colors = (typeof palette.neutrals)[ColorScheme] &
  ColourTheme[ColorScheme] & {
    /** The snackbar inverts the scheme. */
    inverseSurface: string;
    inverseText: string;
    inversePrimary: string;
    /** Drawn over a control while it is pressed. */
    pressed: string;
    scrim: string;
  };

export type ColorName = keyof Colors;

/** The colour roles that have a container colour on which they are readable. */
export type Tone = "primary" | "accent" | "success" | "warning" | "error";

/** In the order of `palette.colourThemes`, which `settings.colourTheme` indexes. */
export const COLOUR_THEME_NAMES = [
  "sky",
  "teal",
  "sage",
  "olive",
  "honey",
  "clay",
  "rose",
  "plum",
  "lavender",
  "slate",
] as const;

const INVERSE_SCHEMES: Record<ColorScheme, ColorScheme> = {
  light: "dark",
  dark: "light",
  lightHighContrast: "darkHighContrast",
  darkHighContrast: "lightHighContrast",
};

const SCRIMS: Record<ColorScheme, string> = {
  light: "#1B243866",
  dark: "#000000A6",
  lightHighContrast: "#00000099",
  darkHighContrast: "#000000B3",
};

export function getColors(scheme: ColorScheme, colourThemeIndex: number): Colors {
  const neutrals = palette.neutrals[scheme];
  const colourTheme = palette.colourThemes[colourThemeIndex];
  if (!colourTheme) {
    throw new RangeError(
      `colourThemeIndex must be from 0 to ${palette.colourThemes.length - 1}, received ${colourThemeIndex}`,
    );
  }
  return {
    ...neutrals,
    ...colourTheme[scheme],
    inverseSurface: neutrals.text,
    inverseText: neutrals.background,
    inversePrimary: colourTheme[INVERSE_SCHEMES[scheme]].primary,
    pressed: `${neutrals.text}1F`,
    scrim: SCRIMS[scheme],
  };
}
