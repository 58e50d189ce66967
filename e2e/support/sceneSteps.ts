import type { Module } from "../../src/domain/modes";
import type { SceneContext } from "./scene";

export async function openSettings({ page, t }: SceneContext): Promise<void> {
  await page.getByRole("button", { name: t("common.settings") }).click();
}

export async function openTab({ page, t }: SceneContext, module: Module): Promise<void> {
  await page.getByRole("tab", { name: t(`common.modules.${module}`) }).click();
}
