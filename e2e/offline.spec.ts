import { expect, test } from "./support/fixtures";

test("once loaded, every tab and Settings work offline and request nothing", async ({
  page,
  context,
  app,
}) => {
  await app.open();
  await page.getByRole("heading", { name: "Good morning" }).waitFor();
  await context.setOffline(true);
  const requestedUrls: string[] = [];
  page.on("request", (request) => requestedUrls.push(request.url()));

  for (const name of ["Tasks", "Shopping", "Receipts", "Documents"]) {
    await page.getByRole("tab", { name }).click();
    await expect(page.getByRole("heading", { name, exact: true })).toBeVisible();
  }
  await page.getByRole("button", { name: "Settings" }).click();
  await expect(page.getByRole("heading", { name: "Settings" })).toBeVisible();

  // A blob URL is a photo in the browser's own storage.
  expect(requestedUrls.filter((url) => !url.startsWith("blob:"))).toEqual([]);
});
