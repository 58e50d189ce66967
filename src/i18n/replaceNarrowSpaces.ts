/** `Intl` writes narrow no-break spaces (U+202F), for which Figtree has no glyph. */
export function replaceNarrowSpaces(text: string): string {
  return text.replaceAll("\u202f", "\u00a0");
}
