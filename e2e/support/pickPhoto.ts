import type { Locator, Page } from "@playwright/test";

/** Presses `button`, and answers the preview's file chooser with an image. */
export async function pickPhoto(page: Page, button: Locator): Promise<void> {
  const fileChooser = page.waitForEvent("filechooser");
  await button.click();
  await (await fileChooser).setFiles("assets/icon.png");
}
