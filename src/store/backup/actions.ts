import { createAction } from "@reduxjs/toolkit";

import type { BackupStatus } from "../../domain/backupStatus";

export const updateBackupStatus = createAction<Partial<BackupStatus>>("backup/updateStatus");
