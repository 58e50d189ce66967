import { expect, test } from "./support/fixtures";

test.use({ viewport: { width: 360, height: 740 } });

test("the ten colours form two rows in Simple mode on a narrow phone", async ({ page, app }) => {
  await app.open({ settings: { mode: "simple" } });
  await page.getByRole("button", { name: "Settings" }).click();
  const swatches = page.getByRole("radiogroup", { name: "Colour" }).getByRole("radio");
  await expect(swatches).toHaveCount(10);

  const topOffsets = await swatches.evaluateAll((elements) =>
    elements.map((element) => element.getBoundingClientRect().top),
  );

  expect(new Set(topOffsets).size).toBe(2);
});
