import { buildData, buildTask } from "../test/builders";
import { expect, test } from "./support/fixtures";
import type { PreviewApp } from "./support/PreviewApp";

/** To the minute, because the preview's clock keeps running. Berlin is one hour ahead. */
async function listUtcTimes(app: PreviewApp) {
  return (await app.listNotifications()).map(({ fireAt }) => fireAt.slice(11, 16));
}

test("a new task asks for the permission, reminds, is snoozed, and is done after a restart", async ({
  page,
  app,
}) => {
  await app.open({ data: "empty", device: { notificationPermission: "undetermined" } });
  await page.getByRole("button", { name: "Add your first task" }).click();
  await page.getByLabel("What needs doing?").fill("Call the dentist");
  await page.getByRole("button", { name: "Save task" }).click();
  await page.getByRole("button", { name: "Continue" }).click();
  await expect.poll(() => listUtcTimes(app)).toEqual(["09:00"]);

  const [reminder] = await app.listNotifications();
  await app.advanceClockTo("2027-03-09T10:00");
  await app.fireNotification(reminder!.id, "snooze");
  await expect.poll(() => listUtcTimes(app)).toEqual(["09:15"]);

  await app.restart();
  const [snoozedReminder] = await app.listNotifications();
  await app.advanceClockTo("2027-03-09T10:16");
  await app.fireNotification(snoozedReminder!.id, "done");

  await expect(page.getByText("“Call the dentist” done")).toBeVisible();
  await expect.poll(async () => (await app.getDeviceState()).deliveredNotifications).toEqual([]);
});

test("a tap on a reminder opens its task", async ({ page, app }) => {
  await app.open({
    data: buildData({ tasks: [buildTask({ title: "Dentist", dueAt: "2027-03-09T15:30" })] }),
  });
  await expect.poll(() => listUtcTimes(app)).toEqual(["14:30"]);

  await app.fireNotification((await app.listNotifications())[0]!.id, "open");

  await expect(page.getByLabel("What needs doing?")).toHaveValue("Dentist");
});

test("the banner clears when notifications are turned on in the system settings", async ({ page, app }) => {
  await app.open({ device: { notificationPermission: "denied" } });
  await page.getByRole("button", { name: "Turn on" }).click();

  await app.configureDevice({ notificationPermission: "granted" });

  await expect(page.getByText("Reminders are off")).toBeHidden();
  await expect.poll(async () => (await app.listNotifications()).length).toBe(60);
});
