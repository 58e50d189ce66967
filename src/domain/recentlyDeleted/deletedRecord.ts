import { z } from "zod";

import { instantSchema } from "../dates";
import { documentSchema } from "../documents/document";
import { idSchema } from "../fields";
import { receiptSchema } from "../receipts/receipt";
import { shoppingItemSchema, shoppingListSchema } from "../shopping/shoppingList";
import { completionSchema, taskSchema } from "../tasks/task";

const deletionShape = {
  id: idSchema,
  /** Shared by the records that one action deleted, such as a list and its items. */
  deletionId: idSchema,
  deletedAt: instantSchema,
};

/** One record in Recently deleted. */
export const deletedRecordSchema = z.discriminatedUnion("collection", [
  z.object({ ...deletionShape, collection: z.literal("tasks"), record: taskSchema }),
  z.object({ ...deletionShape, collection: z.literal("completions"), record: completionSchema }),
  z.object({ ...deletionShape, collection: z.literal("lists"), record: shoppingListSchema }),
  z.object({ ...deletionShape, collection: z.literal("items"), record: shoppingItemSchema }),
  z.object({ ...deletionShape, collection: z.literal("receipts"), record: receiptSchema }),
  z.object({ ...deletionShape, collection: z.literal("documents"), record: documentSchema }),
]);

export type DeletedRecord = z.infer<typeof deletedRecordSchema>;
