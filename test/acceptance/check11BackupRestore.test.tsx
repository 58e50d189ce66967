import { screen } from "@testing-library/react-native";

import { encodePhoto } from "../backupFiles";
import { shareStartedBackup } from "../backupScreens";
import { buildReceipt, buildTask } from "../builders";
import { pressButton, renderApp, terminateApp } from "../renderApp";
import { readStoredData } from "../storedData";

const PHOTO = encodePhoto("a receipt photo");

test("a backup of 3 tasks and a receipt photo restores after a reinstall, with its reminders", async () => {
  const tasks = ["Dentist", "Pay rent", "Call Mum"].map((title) => buildTask({ title }));
  const oldPhone = await renderApp({
    data: { tasks, receipts: [buildReceipt({ photoPath: "photos/a.jpg" })] },
  });
  oldPhone.photoStorage.files.set("photos/a.jpg", PHOTO);
  await pressButton("Settings");
  await pressButton(/^Make a backup/);
  const backupText = await shareStartedBackup(oldPhone);
  terminateApp(oldPhone);

  const newPhone = await renderApp({ data: "none", permission: "undetermined" });
  newPhone.photoStorage.setDocumentDirectory("file:///another-container/Documents/");
  newPhone.files.queueFile(backupText);
  await pressButton("Restore a backup");
  expect(screen.getByText("3 tasks")).toBeOnTheScreen();
  expect(screen.getByText("1 receipt")).toBeOnTheScreen();
  expect(screen.getByText("1 photo")).toBeOnTheScreen();
  await pressButton("Restore");
  await pressButton("Continue");

  expect(screen.getByText("Your backup is restored")).toBeOnTheScreen();
  const data = await readStoredData(newPhone);
  expect(data.tasks).toEqual(tasks);
  expect([...newPhone.photoStorage.files]).toEqual([[data.receipts[0].photoPath, PHOTO]]);
  expect(
    newPhone.notifier
      .getPending()
      .map(({ payload }) => payload.title)
      .sort(),
  ).toEqual(["Call Mum", "Dentist", "Pay rent"]);
});
