import { expect, test } from "./support/fixtures";

test.describe("in a wide window", () => {
  test.use({ viewport: { width: 1280, height: 900 } });

  test("the app has a phone-sized window", async ({ page }) => {
    await page.goto("/");

    const appBody = page.getByTitle("Nidelo").contentFrame().locator("body");
    expect(await appBody.evaluate(() => [innerWidth, innerHeight])).toEqual([390, 844]);
  });

  test("the panel loads the sample data, with its photos", async ({ page }) => {
    await page.goto("/");
    const appFrame = page.getByTitle("Nidelo").contentFrame();
    await appFrame.locator("#root > *").waitFor();

    await Promise.all([
      page.waitForEvent("framenavigated"),
      page.getByRole("button", { name: "Load sample data" }).click(),
    ]);
    await appFrame.locator("#root > *").waitFor();

    expect(await page.evaluate(() => window.preview.listPhotoPaths())).toContain(
      "photos/sample-passport.jpg",
    );
  });
});

test("a phone-sized window shows no panel", async ({ page }) => {
  await page.goto("/");
  await page.locator("#root > *").waitFor();

  await expect(page.getByRole("complementary")).toHaveCount(0);
});
