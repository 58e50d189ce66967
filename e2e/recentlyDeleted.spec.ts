import { expect, test } from "./support/fixtures";

test("a deleted list comes back after a restart, with its checked items", async ({ page, app }) => {
  await app.open();
  await page.getByRole("button", { name: "Weekend shop, 3 of 8 ticked" }).click();
  await page.getByRole("button", { name: "More", exact: true }).click();
  await page.getByRole("button", { name: "Delete list" }).click();
  await expect(page.getByText("“Weekend shop” deleted")).toBeVisible();
  await app.restart();

  await page.getByRole("button", { name: "Settings" }).click();
  await page.getByRole("button", { name: "Recently deleted" }).click();
  await page.getByRole("button", { name: "Weekend shop, Shopping list · 30 days left" }).click();
  await page.getByRole("button", { name: "Bring back" }).click();
  await page.getByRole("button", { name: "Back", exact: true }).click();
  await page.getByRole("button", { name: "Back", exact: true }).click();

  await expect(page.getByRole("button", { name: "Weekend shop, 3 of 8 ticked" })).toBeVisible();
});
