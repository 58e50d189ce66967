import { createAction } from "@reduxjs/toolkit";

import type { PersonalDocument } from "../../domain/documents/document";

/** Commit it without Undo: a photo that it replaces is removed as soon as the change is stored. */
export const saveDocument = createAction<PersonalDocument>("documents/save");
