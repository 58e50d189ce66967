import { createAction } from "@reduxjs/toolkit";

import type { Restoration } from "../../domain/recentlyDeleted/restoration";

export const restoreDeletion = createAction<Restoration>("recentlyDeleted/restore");
export const purgeDeletions = createAction<{ deletionIds: readonly string[] }>("recentlyDeleted/purge");
