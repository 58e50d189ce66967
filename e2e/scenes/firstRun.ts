import { EVERYDAY_AND_SIMPLE, type Scene, type SceneContext } from "../support/scene";

async function openModeStep({ page, t, mode, language }: SceneContext): Promise<void> {
  await page.getByRole("button", { name: t("common.continue") }).click();
  await page.getByRole("radio", { name: t(`settings.modes.${mode}.description`) }).click();
  if (mode === "simple" && language !== "en") {
    await page.getByRole("radio", { name: t("settings.textSizes.extraLarge") }).click();
  }
}

async function openCurrencyStep(context: SceneContext): Promise<void> {
  const { page, t } = context;
  await openModeStep(context);
  await page.getByRole("button", { name: t("common.continue") }).click();
  await page.getByRole("searchbox").waitFor();
}

export const scenes: Scene[] = [
  { name: "language", data: "none" },
  { name: "mode", data: "none", modes: EVERYDAY_AND_SIMPLE, open: openModeStep },
  { name: "text-size", data: "none", modes: ["simple"], isTall: true, open: openModeStep },
  { name: "currency", data: "none", modes: EVERYDAY_AND_SIMPLE, open: openCurrencyStep },
  {
    name: "contact",
    data: "none",
    modes: ["simple"],
    async open(context) {
      const { page, t } = context;
      await openCurrencyStep(context);
      await page.getByRole("button", { name: t("common.continue") }).click();
      await page.getByLabel(t("settings.contact.name"), { exact: true }).fill("My neighbour");
      await page.getByRole("button", { name: t("onboarding.finish") }).click();
      await page.getByText(t("settings.contact.phoneMissing")).scrollIntoViewIfNeeded();
    },
  },
];
