import type { Page } from "@playwright/test";

/** Presses the restore button, and picks `contents` under the name and type that a cloud drive might give it. */
export async function pickBackupFile(page: Page, buttonName: string, contents: string): Promise<void> {
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: buttonName }).click();
  await (
    await fileChooser
  ).setFiles({ name: "backup (1)", mimeType: "application/octet-stream", buffer: Buffer.from(contents) });
}
