import { z } from "zod";

import { photoPathSchema } from "../../domain/fields";
import type { KeyValueStorage } from "../../services/keyValueStorage";

export const CAMERA_DRAFT_KEY = "nidelo:cameraDraft";

const cameraDraftSchema = z.object({
  routeName: z.string(),
  routeParams: z.looseObject({}),
  /** The editor's own draft, which only that editor can interpret. */
  values: z.looseObject({}),
  /** The key in `values` that the awaited photo is for. */
  field: z.string(),
  /** The files that the editor has imported and no record refers to yet. */
  importedPaths: z.array(photoPathSchema),
});

/** An editor's state while the camera or the gallery is open, when Android may terminate the app. */
export type CameraDraft = z.infer<typeof cameraDraftSchema>;

export function writeCameraDraft(storage: KeyValueStorage, draft: CameraDraft): Promise<void> {
  return storage.setItem(CAMERA_DRAFT_KEY, JSON.stringify(draft));
}

/** Resolves to undefined when there is none, and rejects when it is unreadable or invalid. */
export async function readCameraDraft(storage: KeyValueStorage): Promise<CameraDraft | undefined> {
  const text = await storage.getItem(CAMERA_DRAFT_KEY);
  return text === null ? undefined : cameraDraftSchema.parse(JSON.parse(text));
}

/** Never rejects: a draft that stays behind only reopens its editor once. */
export function removeCameraDraft(storage: KeyValueStorage): Promise<void> {
  return storage.multiRemove([CAMERA_DRAFT_KEY]).catch(() => undefined);
}
