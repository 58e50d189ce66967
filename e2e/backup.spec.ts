import { readFile } from "node:fs/promises";

import { pickBackupFile } from "./support/backupFiles";
import { expect, test } from "./support/fixtures";

test("a backup restores on a new install, whatever its file is called", async ({ page, app }) => {
  await app.open({ device: { canSaveToDirectory: false } });
  await expect.poll(() => app.listNotifications()).not.toEqual([]);
  const notifications = await app.listNotifications();
  const photoPaths = await page.evaluate(() => window.preview.listPhotoPaths());

  await page.getByRole("button", { name: "Settings" }).click();
  const download = page.waitForEvent("download");
  await page.getByRole("button", { name: "Make a backup" }).click();
  const backupText = await readFile(await (await download).path(), "utf8");
  await page.getByRole("button", { name: "Yes, it’s saved" }).click();
  await expect(page.getByText("Last made today")).toBeVisible();

  await Promise.all([page.waitForEvent("load"), page.evaluate(() => void window.preview.reset())]);
  await app.configureDevice({ notificationPermission: "granted" });
  await pickBackupFile(page, "Restore a backup", backupText);
  await expect(page.getByText(`${photoPaths.length} photos`)).toBeVisible();
  await page.getByRole("button", { name: "Restore", exact: true }).click();

  await expect(page.getByText("Your backup is restored")).toBeVisible();
  await expect.poll(() => app.listNotifications()).toEqual(notifications);
  expect(await page.evaluate(() => window.preview.listPhotoPaths())).toHaveLength(photoPaths.length);
});
