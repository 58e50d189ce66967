const MAX_VISIBLE_LENGTH = 4;

/** Returns the last four characters of `number`, but never more than half. White space does not count. */
export function getVisibleSuffix(number: string): string {
  const characters = Array.from(number.replace(/\s/g, ""));
  const visibleLength = Math.min(MAX_VISIBLE_LENGTH, Math.floor(characters.length / 2));
  return characters.slice(characters.length - visibleLength).join("");
}

/** The mask has a fixed length, so that it does not reveal the length of `number`. */
export function maskDocumentNumber(number: string): string {
  return `•••• ${getVisibleSuffix(number)}`.trimEnd();
}
