import { fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { buildBackupText, encodePhoto } from "../../../test/backupFiles";
import { buildData, buildReceipt, buildTask } from "../../../test/builders";
import { deliverUntil } from "../../../test/notifications";
import { advanceTimers, launchApp, pressButton, renderApp, runDeviceEvent } from "../../../test/renderApp";
import { shareStartedBackup } from "../../../test/steps/backup";
import { createInstall, readStoredData } from "../../../test/storedData";
import { getPageKey, INDEX_KEY } from "../../persistence/storage/storageFormat";

const task = buildTask({ title: "Dentist" });
const backupWithPhoto = buildBackupText({
  receipts: [buildReceipt({ photoPath: "a" }), buildReceipt({ photoPath: "b" })],
  photos: { a: encodePhoto("a receipt photo") },
});

async function openSettings(options = {}) {
  const services = await renderApp({ data: { tasks: [task] }, ...options });
  await pressButton("Settings");
  return services;
}

async function pickBackup(services, text) {
  services.files.queueFile(text);
  await pressButton("Restore a backup");
}

describe("making a backup", () => {
  test("the date of the last backup is set by the user's confirmation, not by sharing", async () => {
    const services = await openSettings();

    await pressButton("Make a backup, None made yet");
    await shareStartedBackup(services);
    await pressButton("Not now");
    await pressButton("Make a backup, None made yet");
    await shareStartedBackup(services);
    await pressButton("Yes, it’s saved");

    expect(screen.getByRole("button", { name: "Make a backup, Last made today" })).toBeOnTheScreen();
  });

  test("on Android, saving to a directory sets the date, and a cancelled picker offers the choice again", async () => {
    const services = await openSettings({ platform: "android" });
    services.files.queueDirectoryResult(false);

    await pressButton(/^Make a backup/);
    await pressButton("Save to a folder");
    await pressButton("Save to a folder");

    expect(services.files.savedFiles).toMatchObject([{ name: "nidelo-backup-2027-01-13-1200.json" }]);
    expect(services.files.listExportUris()).toEqual([]);
    expect(screen.getByText("Last made today")).toBeOnTheScreen();
  });

  test("a double tap makes one backup", async () => {
    const services = await openSettings({ platform: "ios" });
    const row = screen.getByRole("button", { name: /^Make a backup/ });

    fireEvent.press(row);
    fireEvent.press(row);
    await advanceTimers();

    expect(services.sharing.sharedFiles).toHaveLength(1);
  });

  test("a full disk gets a message", async () => {
    const services = await openSettings();
    services.files.setAvailableBytes(100);

    await pressButton(/^Make a backup/);

    expect(screen.getByText(/Check that it has free space/)).toBeOnTheScreen();
  });

  test("the reminder on Home leads to a backup, and then goes", async () => {
    const backupStatus = { reminderPeriodStartedAt: "2026-12-01T08:00:00.000Z", hasChangesSinceBackup: true };
    const services = await renderApp({ data: { tasks: [task], backupStatus } });

    await pressButton("Back up now");
    await shareStartedBackup(services);
    await pressButton("Yes, it’s saved");

    expect(screen.queryByRole("button", { name: "Back up now" })).toBeNull();
  });
});

describe("restoring", () => {
  test("the summary names the missing photos, and Cancel leaves no trace", async () => {
    const services = await openSettings();

    await pickBackup(services, backupWithPhoto);
    expect(screen.getByText(/^1 photo is missing from the file/)).toBeOnTheScreen();
    await pressButton("Cancel");

    expect((await readStoredData(services)).tasks).toEqual([task]);
    expect(services.photoStorage.files.size).toBe(0);
  });

  test("an editor that a notification opened meanwhile closes with the restore", async () => {
    const services = await openSettings();
    const { pickFile } = services.files;
    services.files.pickFile = async () => {
      await new Promise((resolve) => setTimeout(resolve, 5000));
      return pickFile.call(services.files);
    };
    await pickBackup(services, backupWithPhoto);
    await runDeviceEvent(() => services.notifier.respond(deliverUntil(services, task.dueAt)[0].id, "open"));
    expect(screen.getByDisplayValue("Dentist")).toBeOnTheScreen();
    await advanceTimers(5000);

    await pressButton("Restore");

    expect(screen.getByRole("heading", { name: "Settings" })).toBeOnTheScreen();
  });

  test("Cancel stops a file that is still being read", async () => {
    const services = await openSettings();
    const { writeBase64 } = services.photoStorage;
    services.photoStorage.writeBase64 = async (...values) => {
      await writeBase64.apply(services.photoStorage, values);
      await new Promise((resolve) => setTimeout(resolve, 5000));
    };

    await pickBackup(services, backupWithPhoto);
    expect(screen.getByRole("progressbar", { name: "Checking the backup…" })).toBeOnTheScreen();
    await pressButton("Cancel");
    await advanceTimers(5000);

    expect(screen.getByRole("button", { name: "Restore a backup" })).toBeOnTheScreen();
    expect(services.photoStorage.files.size).toBe(0);
  });

  test("the present data can be backed up first", async () => {
    const services = await openSettings();

    await pickBackup(services, backupWithPhoto);
    await pressButton("Back up my current data first");
    const presentBackup = JSON.parse(await shareStartedBackup(services));
    await pressButton("Yes, it’s saved");
    await pressButton("Restore");

    expect(presentBackup).toMatchObject({ tasks: [task], receipts: [] });
    expect(await readStoredData(services)).toMatchObject({ tasks: [], receipts: [{}, {}] });
  });

  test("the outcome is shown in the restored language and mode", async () => {
    const services = await openSettings();

    await pickBackup(
      services,
      buildBackupText({ settings: { ...buildData().settings, language: "de", mode: "simple" } }),
    );
    await pressButton("Restore");

    expect(screen.getByText("Deine Sicherung ist eingespielt")).toBeOnTheScreen();
  });

  test("a refusal names its cause and the record", async () => {
    const services = await openSettings();

    await pickBackup(
      services,
      buildBackupText({ receipts: [buildReceipt({ shop: "Kiosk", date: "2027-02-30" })] }),
    );

    expect(screen.getByText(/a date or time that doesn’t exist/)).toBeOnTheScreen();
    expect(screen.getByText("Kiosk")).toBeOnTheScreen();
    expect(screen.getByText("Receipt 1 · Field “date”")).toBeOnTheScreen();
  });
});

describe("recovery", () => {
  async function launchDamagedApp(damageInstall) {
    const services = await createInstall({ platform: Platform.OS, data: { tasks: [task] } });
    services.deviceLock.setHasPasscode(false);
    damageInstall(services);
    return launchApp(services);
  }

  const removeIndex = ({ storage }) => storage.entries.delete(INDEX_KEY);

  test("a read that failed once succeeds on Try again", async () => {
    await launchDamagedApp(({ faults }) => faults.failAt(1));
    expect(screen.getByRole("heading", { name: "Your data didn’t open" })).toBeOnTheScreen();

    await pressButton("Try again");

    expect(screen.getByRole("heading", { name: "Good afternoon" })).toBeOnTheScreen();
  });

  test("data of a newer version asks for an update, and cannot be discarded", async () => {
    await launchDamagedApp(({ storage }) => storage.entries.set(INDEX_KEY, '{"formatVersion":2}'));

    await pressButton("Try again");

    expect(screen.getByRole("heading", { name: "Nidelo needs an update" })).toBeOnTheScreen();
    expect(screen.getByText("Your data still didn’t open.")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Start again" })).toBeNull();
  });

  test("restoring the export brings the app back", async () => {
    const services = await launchDamagedApp(removeIndex);

    await pressButton("Export what can be read");
    expect(screen.getByText("1 task")).toBeOnTheScreen();
    await pressButton(/share$/i);
    await pressButton("Yes, it’s saved");
    await pickBackup(services, services.files.readExportText(services.sharing.sharedFiles[0].uri));
    await pressButton("Restore");

    expect(screen.getByText("Your backup is restored")).toBeOnTheScreen();
    expect((await readStoredData(services)).tasks).toEqual([task]);
  });

  test("starting again asks first, then leads to first run", async () => {
    await launchDamagedApp(removeIndex);

    await pressButton("Start again");
    await pressButton("Delete and start again");

    expect(screen.getByRole("button", { name: "Continue" })).toBeOnTheScreen();
  });

  test("Home reports an invalid record", async () => {
    await launchDamagedApp(({ storage }) =>
      storage.entries.set(getPageKey(1), JSON.stringify([task, { id: "x" }])),
    );

    expect(screen.getByText(/^1 saved entry can’t be read/)).toBeOnTheScreen();
  });
});
