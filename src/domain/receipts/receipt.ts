import { z } from "zod";

import { localDateSchema } from "../dates";
import { amountMinorSchema, currencySchema, idSchema, photoPathSchema } from "../fields";

export const MAX_SHOP_LENGTH = 80;
export const WARRANTY_REMINDER_DAYS = 30;
export const RECEIPT_CATEGORIES = [
  "food",
  "household",
  "clothing",
  "electronics",
  "health",
  "transport",
  "leisure",
  "other",
] as const;

export const receiptSchema = z.object({
  id: idSchema,
  shop: z.string().min(1).max(MAX_SHOP_LENGTH),
  amountMinor: amountMinorSchema,
  currency: currencySchema,
  date: localDateSchema,
  category: z.enum(RECEIPT_CATEGORIES),
  warrantyUntil: localDateSchema.optional(),
  /** Adds a reminder `WARRANTY_REMINDER_DAYS` before `warrantyUntil`. */
  remindBeforeWarrantyEnds: z.boolean().optional(),
  photoPath: photoPathSchema.optional(),
  note: z.string().optional(),
});

export type Receipt = z.infer<typeof receiptSchema>;
export type ReceiptCategory = Receipt["category"];
