import { screen } from "@testing-library/react-native";

import { encodePhoto } from "../backupFiles";
import { buildReceipt, buildTask } from "../builders";
import { pressButton, renderApp, terminateApp } from "../renderApp";
import { shareStartedBackup } from "../steps/backup";
import { readStoredData } from "../storedData";

const PHOTO = encodePhoto("a receipt photo");

test("a backup of 3 tasks and a receipt photo restores after a reinstall, with its reminders", async () => {
  const tasks = ["Dentist", "Pay rent", "Call Mum"].map((title) => buildTask({ title }));
  const oldInstall = await renderApp({
    data: { tasks, receipts: [buildReceipt({ photoPath: "photos/a.jpg" })] },
  });
  oldInstall.photoStorage.files.set("photos/a.jpg", PHOTO);
  await pressButton("Settings");
  await pressButton(/^Make a backup/);
  const backupText = await shareStartedBackup(oldInstall);
  terminateApp(oldInstall);

  const newInstall = await renderApp({ data: "none", permission: "undetermined" });
  newInstall.photoStorage.setDocumentDirectory("file:///another-container/Documents/");
  newInstall.files.queueFile(backupText);
  await pressButton("Restore a backup");
  expect(screen.getByText("3 tasks")).toBeOnTheScreen();
  expect(screen.getByText("1 receipt")).toBeOnTheScreen();
  expect(screen.getByText("1 photo")).toBeOnTheScreen();
  await pressButton("Restore");
  await pressButton("Continue");

  expect(screen.getByText("Your backup is restored")).toBeOnTheScreen();
  const data = await readStoredData(newInstall);
  expect(data.tasks).toEqual(tasks);
  expect([...newInstall.photoStorage.files]).toEqual([[data.receipts[0].photoPath, PHOTO]]);
  expect(
    newInstall.notifier
      .getPending()
      .map(({ payload }) => payload.title)
      .sort(),
  ).toEqual(["Call Mum", "Dentist", "Pay rent"]);
});
