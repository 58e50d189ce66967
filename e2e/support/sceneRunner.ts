import { readdirSync } from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";

import type { Page } from "@playwright/test";

import { createDeviceLocale } from "../../dev/services/deviceLocale";
import { createI18n } from "../../src/i18n/createI18n";
import type { PreviewApp } from "./PreviewApp";
import type { Scene } from "./scene";
import type { Variant } from "./variants";
import { expandViewport, waitUntilIdle } from "./viewport";

const SCENE_DIRECTORY = path.join(__dirname, "..", "scenes");
const requireModule = createRequire(__filename);

/** Returns the scenes that apply to `variant`. An `id` has the form `<module>/<scene>`. */
export function listScenes(variant: Variant): (Scene & { id: string })[] {
  const requiredMode = variant.settings.mode;
  return readdirSync(SCENE_DIRECTORY)
    .filter((fileName) => fileName.endsWith(".ts"))
    .flatMap((fileName) => {
      const { scenes }: { scenes: Scene[] } = requireModule(path.join(SCENE_DIRECTORY, fileName));
      return scenes.map((scene) => ({ ...scene, id: `${path.basename(fileName, ".ts")}/${scene.name}` }));
    })
    .filter((scene) => !requiredMode || scene.modes?.includes(requiredMode));
}

export async function openScene(page: Page, app: PreviewApp, scene: Scene, variant: Variant) {
  const session = await page.context().newCDPSession(page);
  await session.send("Emulation.setSafeAreaInsetsOverride", { insets: variant.safeAreaInsets });

  const settings = {
    language: "en" as const,
    mode: scene.modes?.[0] ?? "everyday",
    ...scene.settings,
    ...variant.settings,
  };
  await app.open({ ...scene, settings });

  const { language, mode } = settings;
  const i18n = createI18n(language, createDeviceLocale([variant.browserOptions.locale]));
  await scene.open?.({ page, app, i18n, t: i18n.t, language, mode });
  await waitUntilIdle(page);
  if (scene.isTall) {
    await expandViewport(page);
  }
}
