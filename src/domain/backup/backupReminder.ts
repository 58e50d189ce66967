import { DAY_MS, type Instant } from "../dates";
import type { BackupStatus } from "./backupStatus";

const REMINDER_PERIOD_MS = 30 * DAY_MS;

export function isBackupReminderDue(status: BackupStatus, now: Instant): boolean {
  const elapsedMs = Date.parse(now) - Date.parse(status.reminderPeriodStartedAt);
  return status.hasChangesSinceBackup && elapsedMs >= REMINDER_PERIOD_MS;
}
