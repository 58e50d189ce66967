import { expect, test } from "./support/fixtures";
import { findClippedTexts } from "./support/layoutChecks";

const SMALL_PHONE = { width: 320, height: 568 };
const KEYBOARD_HEIGHT = 253;

test.use({ viewport: SMALL_PHONE });

test("first run in German Simple mode at extra large text works on a small phone with the keyboard open", async ({
  page,
  app,
}) => {
  const continueWithoutClippedText = async () => {
    expect(await findClippedTexts(page)).toEqual([]);
    await page.getByRole("button", { name: "Weiter" }).click();
  };
  await app.open({ data: "none" });
  await page.getByRole("radio", { name: "Deutsch" }).click();
  await continueWithoutClippedText();
  await page.getByRole("radio", { name: /^Einfach/ }).click();
  await page.getByRole("radio", { name: "Sehr groß" }).click();
  await continueWithoutClippedText();
  await continueWithoutClippedText();

  // The preview has no keyboard, so the window shrinks to the part that one leaves.
  await page.setViewportSize({ ...SMALL_PHONE, height: SMALL_PHONE.height - KEYBOARD_HEIGHT });
  for (const [label, text] of [
    ["Name", "Frau Schneider"],
    ["Telefonnummer", "030 1234567"],
  ] as const) {
    const field = page.getByLabel(label, { exact: true });
    await field.click();
    await field.fill(text);
    await expect(field).toBeInViewport({ ratio: 0.9 });
  }
  expect(await findClippedTexts(page)).toEqual([]);
  await page.getByRole("button", { name: "Los geht’s" }).click();

  await expect(page.getByRole("button", { name: "Notfallanruf, Frau Schneider" })).toBeVisible();
});
