const MIN_DIGIT_COUNT = 3;
const MAX_DIGIT_COUNT = 17;

/**
 * Returns the digits to dial, with a leading + if `text` has one. Returns undefined when `text` is not one
 * phone number: letters, as in "ext. 12", would otherwise turn into a wrong number.
 */
export function toDiallableNumber(text: string): string | undefined {
  // Contacts apps copy numbers with typographic dashes and invisible direction marks.
  const compactText = text.replace(/[\s./\-\u2010-\u2015\u200e\u200f\u202a-\u202e\u2066-\u2069]/g, "");
  const phoneNumber = compactText.replace(/^(\(?(?:\+|00)\d{1,3}\)?)\(0\)/, "$1").replace(/[()]/g, "");
  const digitCount = phoneNumber.replace("+", "").length;
  return /^\+?\d+$/.test(phoneNumber) && digitCount >= MIN_DIGIT_COUNT && digitCount <= MAX_DIGIT_COUNT
    ? phoneNumber
    : undefined;
}
