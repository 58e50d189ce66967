import type { z } from "zod";

import type { BackupCollectionName } from "../../domain/backup/backupContents";
import { getCompiledSchema, type RecordTypes } from "../../domain/collections";
import { localDateSchema } from "../../domain/dates";
import { PHOTO_FIELDS } from "../../domain/photoReferences";
import { settingsSchema, type Settings } from "../../domain/settings";
import { BackupError, locateRecord, type RecordLocation } from "./BackupError";
import { isDateField, normalizeFields } from "./normalizeValues";

export interface ParseContext {
  timeZone: string;
  /** Returns the new path of the photo that the file calls `photoKey`. */
  getPhotoPath: (photoKey: string) => string;
}

export function parseSettings(value: unknown, { timeZone }: ParseContext): Settings {
  return validateFields(settingsSchema, normalizeFields(Object(value), timeZone), { section: "settings" });
}

/** Throws a `BackupError` that locates the record and its first invalid field. */
export function parseRecord<Name extends BackupCollectionName>(
  name: Name,
  index: number,
  value: unknown,
  { timeZone, getPhotoPath }: ParseContext,
): RecordTypes[Name] {
  const fields = normalizeFields(typeof value === "object" && value !== null ? value : {}, timeZone);
  // The file's value belongs to another phone. Collections without this field drop it as unknown.
  fields.notificationId = fields.id;
  if (fields.allDay === true && localDateSchema.safeParse(fields.dueAt).success) {
    fields.dueAt = `${String(fields.dueAt)}T00:00`;
  }
  for (const field of PHOTO_FIELDS) {
    const photoKey = fields[field];
    if (photoKey === "") {
      delete fields[field];
    } else if (typeof photoKey === "string") {
      fields[field] = getPhotoPath(photoKey);
    }
  }
  return validateFields(getCompiledSchema(name), fields, locateRecord(name, index, value));
}

function validateFields<Result>(
  schema: z.ZodType<Result>,
  fields: Record<string, unknown>,
  location: RecordLocation,
): Result {
  const result = schema.safeParse(fields);
  if (result.success) {
    return result.data;
  }
  const field = result.error.issues[0]?.path.join(".") ?? "";
  const isImpossibleDate = isDateField(field) && fields[field] !== undefined;
  throw new BackupError(isImpossibleDate ? "impossibleDate" : "invalidField", { ...location, field });
}
