import { createAction } from "@reduxjs/toolkit";

import type { BackupStatus } from "../../domain/backup/backupStatus";

export const updateBackupStatus = createAction<Partial<BackupStatus>>("backup/updateStatus");
