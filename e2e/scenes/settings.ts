import { EVERYDAY_AND_SIMPLE, type Scene, type SceneContext } from "../support/scene";
import { openSettings } from "../support/sceneSteps";

async function openScreen(context: SceneContext): Promise<void> {
  const { page, t } = context;
  await openSettings(context);
  await page.getByRole("heading", { name: t("common.settings") }).waitFor();
}

function createSheetScene(name: string, getRowLabel: (context: SceneContext) => string): Scene {
  return {
    name,
    modes: EVERYDAY_AND_SIMPLE,
    async open(context) {
      await openScreen(context);
      await context.page.getByRole("button", { name: new RegExp(`^${getRowLabel(context)},`) }).click();
      await context.page.getByRole("dialog").waitFor();
    },
  };
}

export const scenes: Scene[] = [
  { name: "overview", modes: EVERYDAY_AND_SIMPLE, isTall: true, open: openScreen },
  createSheetScene("mode", ({ t }) => t("settings.mode")),
  createSheetScene("language", ({ t }) => t("settings.language")),
  createSheetScene("emergency-contact", ({ t }) => t("settings.contact.title")),
];
