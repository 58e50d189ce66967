import path from "node:path";

import { CAPTURE_DIRECTORY } from "../../scripts/paths";
import { test } from "../support/fixtures";
import { listScenes, openScene } from "../support/sceneRunner";
import { VARIANTS } from "../support/variants";

/** Draws the status bar's clock and the home indicator, so that content beneath them stands out. */
const SYSTEM_BARS_STYLE = `
  body::before, body::after { position: fixed; z-index: 20000; mix-blend-mode: difference; color: #fff; }
  body::before { content: "9:41"; top: 0; left: 32px; font: 600 14px/env(safe-area-inset-top) sans-serif; }
  body::after {
    content: ""; bottom: 8px; left: calc(50% - 67px); width: 134px; border-radius: 3px; background: #fff;
    height: min(5px, env(safe-area-inset-bottom));
  }`;

for (const variant of Object.values(VARIANTS)) {
  test.describe(() => {
    test.use(variant.browserOptions);

    for (const scene of listScenes(variant)) {
      const captureId = `${scene.id}.${variant.name}`;
      test(captureId, async ({ page, app }) => {
        await openScene(
          page,
          app,
          { ...scene, isTall: scene.isTall || process.env.TALL_CAPTURES === "true" },
          variant,
        );
        // A phone has no hover state.
        await page.mouse.move(0, 0);
        await page.screenshot({
          path: path.join(CAPTURE_DIRECTORY, `${captureId}.png`),
          style: SYSTEM_BARS_STYLE,
        });
      });
    }
  });
}
