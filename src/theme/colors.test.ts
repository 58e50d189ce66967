import { COLOUR_THEME_NAMES, getColors } from "./colors";
import palette from "./palette.json";

const BACKGROUNDS = ["background", "surface", "surfaceMuted"];
const TONES = ["primary", "accent", "success", "warning", "error"];

const TEXT_PAIRS = [
  ...["text", "textMuted", ...TONES].flatMap((foreground) =>
    BACKGROUNDS.map((background) => [foreground, background]),
  ),
  ...TONES.flatMap((tone) => [
    [tone, `${tone}Container`],
    ["text", `${tone}Container`],
  ]),
  ["onPrimary", "primary"],
  ["inverseText", "inverseSurface"],
  ["inversePrimary", "inverseSurface"],
];

const COMBINATIONS = Object.keys(palette.neutrals).flatMap((scheme) =>
  COLOUR_THEME_NAMES.map((name, index) => ({ scheme, name, index })),
);

/** WCAG 2.2 relative luminance of `#RRGGBB`. */
function getLuminance(color: string) {
  const [red, green, blue] = color.match(/\w\w/g)!.map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor: string, secondColor: string) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test("COLOUR_THEME_NAMES is in the order of the palette", () => {
  expect(COLOUR_THEME_NAMES).toEqual(palette.colourThemes.map((theme) => theme.name));
});

describe.each(COMBINATIONS)("$name in $scheme", ({ scheme, index }) => {
  const colors = getColors(scheme, index);

  test("text reaches 4.5:1, or 7:1 in high contrast", () => {
    const minRatio = scheme.endsWith("HighContrast") ? 7 : 4.5;

    expect(
      TEXT_PAIRS.filter(
        ([foreground, background]) => getContrastRatio(colors[foreground], colors[background]) < minRatio,
      ),
    ).toEqual([]);
  });

  test("the outline of a control reaches 3:1", () => {
    expect(
      BACKGROUNDS.filter((background) => getContrastRatio(colors.outline, colors[background]) < 3),
    ).toEqual([]);
  });
});
