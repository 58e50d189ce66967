import { createSampleData } from "../../dev/sampleData";
import { toZonedTime } from "../../src/domain/timeZones";
import { buildReceipt } from "../../test/builders";
import { pickBackupFile } from "../support/backupFiles";
import { EVERYDAY_AND_SIMPLE, type Scene, type SceneContext } from "../support/scene";
import { openSettings } from "../support/sceneSteps";

const sampleData = createSampleData(toZonedTime(Date.parse("2027-03-09T08:41Z"), "Europe/Berlin"));

function createBackupText(overrides: object = {}): string {
  const header = { format: "organiser-backup", version: 1, createdAt: "2027-02-25T17:30:00.000Z" };
  return JSON.stringify({ ...header, ...sampleData, photos: {}, ...overrides });
}

async function startBackup(context: SceneContext): Promise<void> {
  await openSettings(context);
  await context.page.getByRole("button", { name: context.t("backup.make.action") }).click();
}

async function startRestore(context: SceneContext, text: string): Promise<void> {
  await openSettings(context);
  await pickBackupFile(context.page, context.t("backup.restore.action"), text);
}

export const scenes: Scene[] = [
  {
    name: "settings",
    data: {
      ...sampleData,
      backupStatus: { ...sampleData.backupStatus, lastBackupAt: "2027-02-25T17:30:00.000Z" },
    },
    async open(context) {
      await openSettings(context);
      await context.page.getByText(context.t("backup.unencrypted")).scrollIntoViewIfNeeded();
    },
  },
  {
    name: "reminder",
    data: {
      ...sampleData,
      backupStatus: { reminderPeriodStartedAt: "2027-01-01T08:00:00.000Z", hasChangesSinceBackup: true },
    },
    open: ({ page, t }) => page.getByText(t("backup.reminder.message")).scrollIntoViewIfNeeded(),
  },
  {
    name: "destination",
    device: { canSaveToDirectory: true },
    modes: EVERYDAY_AND_SIMPLE,
    async open(context) {
      await startBackup(context);
      await context.page.getByText(context.t("backup.make.ready")).waitFor();
    },
  },
  {
    name: "saved-question",
    device: { canSaveToDirectory: false },
    async open(context) {
      await startBackup(context);
      await context.page.getByText(context.t("backup.make.savedQuestion")).waitFor();
    },
  },
  {
    name: "progress",
    async open(context) {
      const { page, t } = context;
      await openSettings(context);
      // The file chooser stays open, and the sheet waits behind it.
      const fileChooser = page.waitForEvent("filechooser");
      await page.getByRole("button", { name: t("backup.restore.action") }).click();
      await fileChooser;
    },
  },
  {
    name: "summary",
    modes: EVERYDAY_AND_SIMPLE,
    async open(context) {
      await startRestore(context, createBackupText());
      await context.page.getByText(context.t("backup.restore.question")).waitFor();
    },
  },
  {
    name: "summary-backed-up",
    async open(context) {
      const { page, t } = context;
      await startRestore(context, createBackupText({ receipts: [], documents: [] }));
      await page.getByRole("button", { name: t("backup.restore.backUpFirst") }).click();
      await page.getByRole("button", { name: t("backup.make.saveToDirectory") }).click();
      await page.getByText(t("backup.restore.backedUp")).waitFor();
    },
  },
  {
    name: "restoring",
    modes: EVERYDAY_AND_SIMPLE,
    async open(context) {
      const { page, app, t } = context;
      await startRestore(context, createBackupText());
      await app.configureDevice({ suspendsStorageWrites: true });
      await page.getByRole("button", { name: t("backup.restore.confirm"), exact: true }).click();
      await page.getByRole("dialog", { name: t("backup.restore.progress") }).waitFor();
    },
  },
  {
    name: "not-a-backup",
    async open(context) {
      await startRestore(context, "Milk, bread, eggs");
      await context.page.getByText(context.t("backup.failures.notBackup")).waitFor();
    },
  },
  {
    name: "refusal",
    async open(context) {
      await startRestore(context, createBackupText({ receipts: [buildReceipt({ date: "2027-02-30" })] }));
      await context.page.getByText(context.t("backup.restore.failed")).waitFor();
    },
  },
  {
    name: "first-run",
    data: "none",
    async open({ page, t }) {
      await pickBackupFile(
        page,
        t("backup.restore.action"),
        createBackupText({ receipts: [], documents: [] }),
      );
      await page.getByText(t("backup.restore.question")).waitFor();
    },
  },
];
