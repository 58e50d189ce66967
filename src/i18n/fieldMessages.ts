import type { Translate } from "./createTranslate";

interface TextRule {
  maxLength: number;
  /** Makes the text required. */
  requiredMessage?: string;
  /** The text before editing. A restored record may exceed a limit on typed input, and must still save. */
  storedText?: string;
}

/** Returns the message for a text field that breaks `rule`. Surrounding white space does not count. */
export function getTextError(
  t: Translate,
  text: string,
  { maxLength, requiredMessage, storedText }: TextRule,
): string | undefined {
  const { length } = text.trim();
  if (length === 0) {
    return requiredMessage;
  }
  return length > maxLength && text !== storedText ? t("common.tooLong", { count: maxLength }) : undefined;
}
