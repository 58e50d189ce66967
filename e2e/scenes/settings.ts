import { EVERYDAY_AND_SIMPLE, type Scene, type SceneContext } from "../support/scene";
import { openSettings } from "../support/sceneSteps";

async function openScreen(context: SceneContext): Promise<void> {
  const { page, t } = context;
  await openSettings(context);
  await page.getByRole("heading", { name: t("common.settings") }).waitFor();
}

async function openSheet(context: SceneContext, rowLabel: string): Promise<void> {
  await openScreen(context);
  await context.page.getByRole("button", { name: new RegExp(`^${rowLabel},`) }).click();
  await context.page.getByRole("dialog").waitFor();
}

function createSheetScene(name: string, getRowLabel: (context: SceneContext) => string): Scene {
  return { name, modes: EVERYDAY_AND_SIMPLE, open: (context) => openSheet(context, getRowLabel(context)) };
}

export const scenes: Scene[] = [
  { name: "overview", modes: EVERYDAY_AND_SIMPLE, isTall: true, open: openScreen },
  createSheetScene("mode", ({ t }) => t("settings.mode")),
  createSheetScene("language", ({ t }) => t("settings.language")),
  createSheetScene("emergency-contact", ({ t }) => t("settings.contact.title")),
  {
    name: "emergency-contact-error",
    async open(context) {
      const { page, t } = context;
      await openSheet(context, t("settings.contact.title"));
      await page.getByLabel(t("settings.contact.phone"), { exact: true }).fill("ask Anna");
      await page.getByRole("button", { name: t("common.save"), exact: true }).click();
      await page.getByText(t("settings.contact.phoneUnreadable")).scrollIntoViewIfNeeded();
    },
  },
  {
    name: "colours",
    modes: ["simple"],
    async open(context) {
      await openScreen(context);
      await context.page.getByRole("radio", { name: context.t("settings.colours.plum") }).click();
    },
  },
];
