import { z } from "zod";

export const MAX_AMOUNT_MINOR = 9_999_999_999;
/** Applies to typed input only: a stored or restored note may be longer. */
export const MAX_NOTE_LENGTH = 2000;

export const idSchema = z.string().min(1).max(64);
export const amountMinorSchema = z.int().min(0).max(MAX_AMOUNT_MINOR);
export const currencySchema = z.string().regex(/^[A-Z]{3}$/);
export const moneySchema = z.object({ amountMinor: amountMinorSchema, currency: currencySchema });
/** Relative to the app's private storage, because the iOS container path changes across updates. */
export const photoPathSchema = z.string().regex(/^photos\/[\w-]+\.jpg$/);
