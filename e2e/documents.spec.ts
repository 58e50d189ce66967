import { expect, test } from "./support/fixtures";
import { pickPhoto } from "./support/pickPhoto";

test("from Home, a passport with number, expiry and photo takes at most 10 taps", async ({ page, app }) => {
  await app.open({ data: "empty" });
  const getButton = (name: string | RegExp) => page.getByRole("button", { name, exact: true }).last();
  const taps = [
    () => getButton("Add").click(),
    () => getButton("Document").click(),
    () => page.getByRole("radio", { name: "Passport" }).click(),
    () => page.getByRole("textbox", { name: "Number" }).fill("C01X04821"),
    () => getButton(/^Expiry date,/).click(),
    () => page.getByRole("textbox", { name: "Type a date" }).fill("14.2.2037"),
    () => getButton("Use 14 February 2037").click(),
    () => pickPhoto(page, getButton("Take a photo")),
    () => getButton("Save document").click(),
  ];

  for (const tap of taps) {
    await tap();
  }

  expect(taps.length).toBeLessThanOrEqual(10);
  await expect.poll(() => app.listNotifications()).toMatchObject([{ fireAt: "2037-01-15T08:00:00.000Z" }]);
  await app.restart();
  await page.getByRole("tab", { name: "Documents" }).click();
  await getButton("Passport, number ending in 4821, 14 February 2037, Valid").click();
  await expect(getButton("View the photo")).toBeVisible();
});

test("a double tap zooms the photo in the viewer", async ({ page, app }) => {
  await app.open();
  await page.getByRole("button", { name: /^Passport,/ }).click();
  await page.getByRole("button", { name: "View the photo" }).click();
  const photo = page.getByRole("img", { name: "Photo" }).first();
  const getPhotoWidth = async () => (await photo.boundingBox())?.width;
  await expect.poll(getPhotoWidth).toBe(390);

  await photo.dblclick();

  await expect.poll(getPhotoWidth).toBeGreaterThan(2 * 390);
});

test("the lock covers a draft after a break, and gives it back", async ({ page, app }) => {
  await app.open({ settings: { lockDocuments: true } });
  await page.getByRole("button", { name: /^Unlock/ }).click();
  await page.getByRole("button", { name: /^Passport,/ }).click();
  await page.getByRole("textbox", { name: "Note" }).fill("Book an appointment");

  await app.leaveAppUntil("2027-03-09T10:00");
  await expect(page.getByRole("textbox", { name: "Note" })).toBeHidden();
  await page.getByRole("dialog").getByRole("button", { name: "Unlock" }).click();

  await expect(page.getByRole("textbox", { name: "Note" })).toHaveValue("Book an appointment");
});
