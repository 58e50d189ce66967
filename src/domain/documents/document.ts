import { z } from "zod";

import { localDateSchema } from "../dates";
import { idSchema, photoPathSchema } from "../fields";

export const DOCUMENT_TYPES = [
  "passport",
  "id_card",
  "driving_licence",
  "insurance",
  "vehicle",
  "health",
  "contract",
  "other",
] as const;
export const LEAD_DAYS = [7, 14, 30, 60, 90] as const;
const DEFAULT_LEAD_DAYS = 30;

export const documentSchema = z.object({
  id: idSchema,
  type: z.enum(DOCUMENT_TYPES),
  title: z.string().min(1),
  number: z.string().optional(),
  expiresOn: localDateSchema.optional(),
  leadDays: z.literal(LEAD_DAYS).default(DEFAULT_LEAD_DAYS),
  /** Adds a second reminder on `expiresOn`. */
  remindOnExpiry: z.boolean().optional(),
  photoPath: photoPathSchema.optional(),
  backPhotoPath: photoPathSchema.optional(),
  note: z.string().optional(),
  /** Equals `id`, and prefixes the identifier of each notification of this document. */
  notificationId: idSchema,
});

// `Document` would shadow the DOM's global type.
export type PersonalDocument = z.infer<typeof documentSchema>;
export type DocumentType = PersonalDocument["type"];

/** It is not valid until it has a title. */
export function createBlankDocument(id: string): PersonalDocument {
  return { id, notificationId: id, type: "other", title: "", leadDays: DEFAULT_LEAD_DAYS };
}
