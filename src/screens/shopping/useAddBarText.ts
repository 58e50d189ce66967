import { useState } from "react";

import { parseItemText, splitLines, type RejectedLine } from "../../domain/shopping/itemText";
import { MAX_ITEM_NAME_LENGTH, type ItemInput } from "../../domain/shopping/shoppingList";
import type { I18n } from "../../i18n/createI18n";
import { useI18n } from "../../i18n/I18nContext";
import { getNumberError } from "../../i18n/numberMessages";

interface AddBarText {
  text: string;
  error?: string;
  /** The item that `text` describes so far. */
  draftItem?: ItemInput;
  changeText: (text: string) => void;
  submit: () => void;
  /** Adds the item `name`, with the quantity and unit typed so far. */
  submitName: (name: string) => void;
}

function getRejectionMessage(
  i18n: I18n,
  rejectedLines: readonly RejectedLine[],
  isOnlyLine: boolean,
): string | undefined {
  const error = rejectedLines[0]?.error;
  const reason =
    error?.kind === "tooLong"
      ? i18n.t("common.tooLong", { count: MAX_ITEM_NAME_LENGTH })
      : error && getNumberError(i18n, { error });
  return reason === undefined || isOnlyLine
    ? reason
    : i18n.t("shopping.addBar.rejected", { count: rejectedLines.length, reason });
}

/** Stores the text of the add bar. A line that is rejected, or whose write fails, stays in it. */
export function useAddBarText(saveItems: (items: ItemInput[]) => Promise<boolean>): AddBarText {
  const i18n = useI18n();
  const [{ text, error }, setState] = useState<{ text: string; error?: string }>({ text: "" });
  const [firstLine = "", ...otherLines] = splitLines(text);
  const draftItem = otherLines.length === 0 ? parseItemText(firstLine, i18n.language).items[0] : undefined;

  // The bar is cleared before the write, so that the next item can be typed at once.
  const saveOrRestore = async (
    items: ItemInput[],
    submittedText: string,
    keptText: string,
  ): Promise<void> => {
    if (items.length > 0 && !(await saveItems(items))) {
      setState((current) => ({
        text: current.text === keptText ? submittedText.trim() : `${submittedText.trim()}\n${current.text}`,
      }));
    }
  };

  const submitText = (submittedText: string): void => {
    const { items, rejectedLines } = parseItemText(submittedText, i18n.language);
    const keptText = rejectedLines.map((line) => line.text).join("\n");
    const isOnlyLine = items.length === 0 && rejectedLines.length === 1;
    setState({ text: keptText, error: getRejectionMessage(i18n, rejectedLines, isOnlyLine) });
    void saveOrRestore(items, submittedText, keptText);
  };

  return {
    text,
    error,
    draftItem,
    // The return key inserts no line break, so a new one comes from a paste.
    changeText: (newText) =>
      splitLines(newText).length > otherLines.length + 1 ? submitText(newText) : setState({ text: newText }),
    submit: () => submitText(text),
    submitName: (name) => {
      setState({ text: "" });
      void saveOrRestore([{ ...draftItem, name, checked: false }], text, "");
    },
  };
}
