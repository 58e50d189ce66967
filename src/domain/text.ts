import deburr from "lodash.deburr";

/** Orders by UTF-16 code unit, which is chronological for dates and costs no `Intl` call. */
export function compareText(first: string, second: string): number {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
}

/** Removes case, accents and extra white space, so that "Straßencafé" matches "STRASSENCAFE". */
export function normalizeForSearch(text: string): string {
  const lowerCaseText = collapseWhitespace(text).toLowerCase();
  // Most text is ASCII, and skipping the rest for it shortens the first search over many records.
  return /^[ -~]*$/.test(lowerCaseText)
    ? lowerCaseText
    : deburr(lowerCaseText.normalize("NFD")).replace(/[‘’]/g, "'");
}

/** Trims `text`, and replaces each run of white space with one space. */
export function collapseWhitespace(text: string): string {
  // The pattern skips single spaces, which would be nearly all the matches of `\s+`.
  return text.replace(/\s{2,}|[^\S ]/g, " ").trim();
}

/** Month and weekday names are lower case in most languages, and a heading starts with a capital. */
export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
