import type { Scene, SceneContext } from "../support/scene";

async function openSettings({ page, t }: SceneContext): Promise<void> {
  await page.getByRole("button", { name: t("common.settings") }).click();
  await page.getByRole("heading", { name: t("common.settings") }).waitFor();
}

function createSheetScene(name: string, getRowLabel: (context: SceneContext) => string): Scene {
  return {
    name,
    modes: ["everyday", "simple"],
    async open(context) {
      await openSettings(context);
      await context.page.getByRole("button", { name: new RegExp(`^${getRowLabel(context)},`) }).click();
      await context.page.getByRole("dialog").waitFor();
    },
  };
}

export const scenes: Scene[] = [
  { name: "overview", modes: ["everyday", "simple"], isTall: true, open: openSettings },
  createSheetScene("mode", ({ t }) => t("settings.mode")),
  createSheetScene("language", ({ t }) => t("settings.language")),
  createSheetScene("emergency-contact", ({ t }) => t("settings.contact.title")),
];
