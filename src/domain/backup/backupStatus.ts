import { z } from "zod";

import { instantSchema } from "../dates";

/** What this phone knows about its backups. It is not part of a backup. */
export const backupStatusSchema = z.object({
  lastBackupAt: instantSchema.optional(),
  /** The first run, or the latest backup, restore or dismissal of the backup reminder. */
  reminderPeriodStartedAt: instantSchema,
  hasChangesSinceBackup: z.boolean(),
});

export type BackupStatus = z.infer<typeof backupStatusSchema>;
