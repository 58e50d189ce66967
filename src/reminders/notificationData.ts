import { z } from "zod";

import { localDateTimeSchema } from "../domain/dates";
import { idSchema } from "../domain/fields";

const notificationDataSchema = z.union([
  z.object({ collection: z.literal("tasks"), recordId: idSchema, dueAt: localDateTimeSchema }),
  z.object({ collection: z.enum(["documents", "receipts"]), recordId: idSchema }),
]);

/** What a notification carries back in a response. `dueAt` names the occurrence as the repeat rule gives it. */
export type NotificationData = z.infer<typeof notificationDataSchema>;

/** Returns undefined for a notification that belongs to no record. */
export function parseNotificationData(data: unknown): NotificationData | undefined {
  return notificationDataSchema.safeParse(data).data;
}
