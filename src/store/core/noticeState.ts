import { createAction, type Action } from "@reduxjs/toolkit";

import type { CollectionChange } from "../../domain/changes";
import { rollBackData, setReplacedData, undoChanges } from "./actions";

export interface NoticeContent {
  message: string;
  isError?: boolean;
  /** The notice is dismissed when the document lock returns. */
  isAboutDocument?: boolean;
  /** What Undo reverts. */
  changes?: readonly CollectionChange[];
  /** A second button, which commits `action` and confirms it with `message` and an Undo of its own. */
  followUp?: { label: string; action: Action; message: string };
}

/** The snackbar. `sequenceNumber` tells one notice from the next, even when both have the same text. */
export interface NoticeState {
  sequenceNumber: number;
  content?: NoticeContent;
}

export const showNotice = createAction<NoticeContent>("notice/show");
export const dismissNotice = createAction("notice/dismiss");
export const dismissErrorNotice = createAction("notice/dismissError");

export function reduceNotice(state: NoticeState = { sequenceNumber: 0 }, action: Action): NoticeState {
  if (showNotice.match(action)) {
    return { sequenceNumber: state.sequenceNumber + 1, content: action.payload };
  }
  if ([dismissNotice, undoChanges, rollBackData, setReplacedData].some((creator) => creator.match(action))) {
    return { sequenceNumber: state.sequenceNumber };
  }
  if (dismissErrorNotice.match(action) && state.content?.isError) {
    return { sequenceNumber: state.sequenceNumber };
  }
  return state;
}
