import type { Page } from "@playwright/test";

import { buildData, buildTask } from "../test/builders";
import { expect, test } from "./support/fixtures";
import type { PreviewApp } from "./support/PreviewApp";
import { swipe } from "./support/swipe";

const dentistData = buildData({ tasks: [buildTask({ title: "Dentist", dueAt: "2027-03-09T15:30" })] });

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true });
}

function getRow(page: Page, title: string) {
  return getButton(page, new RegExp(`^${title}, `));
}

/** Returns the UTC minute of each pending notification. */
async function listFireTimes(app: PreviewApp) {
  return (await app.listNotifications()).map(({ fireAt }) => fireAt.slice(0, 16));
}

async function respondToFirstNotification(app: PreviewApp, action: "done" | "snooze") {
  const [notification] = await app.listNotifications();
  await app.fireNotification(notification!.id, action);
}

/** Returns each tap that adds a reminder from Home. A typed field counts as one. */
function listAddReminderTaps(page: Page, title: string) {
  return [
    () => getButton(page, "Add").click(),
    () => getButton(page, "Task").click(),
    () => page.getByLabel("What needs doing?").fill(title),
    () => getButton(page, /^Time, /).click(),
    () => page.getByRole("radio", { name: "17", exact: true }).click(),
    () => getButton(page, "Use 17:00").click(),
    () => getButton(page, "Save task").click(),
  ];
}

test("from first run to a reminder that is snoozed, done, and still done after a restart", async ({
  page,
  app,
}) => {
  await app.open({ data: "none" });
  await getButton(page, "Continue").click();
  await getButton(page, "Continue").click();
  await getButton(page, "Get started").click();

  const taps = listAddReminderTaps(page, "Call the plumber");
  expect(taps.length).toBeLessThanOrEqual(7);
  for (const tap of taps) {
    await tap();
  }
  await page.getByRole("dialog", { name: "Turn on reminders?" }).getByRole("button").first().click();
  await expect.poll(() => listFireTimes(app)).toEqual(["2027-03-09T16:00"]);

  const [reminder] = await app.listNotifications();
  await app.advanceClockTo("2027-03-09T17:00");
  await app.fireNotification(reminder!.id, "snooze");
  await expect.poll(() => listFireTimes(app)).toEqual(["2027-03-09T16:15"]);

  await app.restart();
  await expect(getRow(page, "Call the plumber")).toContainText("Snoozed until 17:15");

  await respondToFirstNotification(app, "done");
  await expect(page.getByText("“Call the plumber” done")).toBeVisible();
  await expect.poll(() => listFireTimes(app)).toEqual([]);

  await app.restart();
  await page.getByRole("tab", { name: "Tasks" }).click();
  await page.getByRole("radio", { name: "Completed" }).click();
  await expect(page.getByRole("checkbox", { name: "Call the plumber" })).toBeChecked();
});

for (const [direction, notice] of [
  ["right", "“Dentist” done"],
  ["left", "“Dentist” deleted"],
] as const) {
  test(`a swipe ${direction} shows ${notice}, and Undo restores the task and its reminder`, async ({
    page,
    app,
  }) => {
    await app.open({ data: dentistData });
    await page.getByRole("tab", { name: "Tasks" }).click();

    await swipe(getRow(page, "Dentist"), direction);
    await expect(page.getByText(notice)).toBeVisible();
    await expect.poll(() => listFireTimes(app)).toEqual([]);
    await getButton(page, "Undo").click();
    await expect.poll(() => listFireTimes(app)).toEqual(["2027-03-09T14:30"]);

    await app.restart();
    await expect(getRow(page, "Dentist")).toBeVisible();
  });
}

test("a short swipe returns to rest, and neither completes nor opens the task", async ({ page, app }) => {
  await app.open({ data: dentistData });

  await swipe(getRow(page, "Dentist"), "right", { distance: 50, releases: false });
  await expect(page.getByText("Done", { exact: true })).toBeAttached();
  await page.mouse.up();

  await expect(page.getByText("Done", { exact: true })).not.toBeAttached();
  await expect(page.getByRole("checkbox", { name: "Dentist" })).not.toBeChecked();
});

test("a double tap on a checkbox does not reach the row that takes its position", async ({ page, app }) => {
  await app.open({
    data: buildData({ tasks: [...dentistData.tasks, buildTask({ dueAt: "2027-03-09T16:00" })] }),
  });

  await page.getByRole("checkbox", { name: "Dentist" }).dblclick({ delay: 60 });

  await expect(getRow(page, "Dentist")).toBeHidden();
  await expect(page.getByRole("checkbox", { name: "Water the plants" })).not.toBeChecked();
});
