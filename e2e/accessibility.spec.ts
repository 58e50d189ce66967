import { AxeBuilder } from "@axe-core/playwright";
import type { Page } from "@playwright/test";

import { expect, test } from "./support/fixtures";
import {
  findBrokenWords,
  findClippedTexts,
  findOverflowingControls,
  findSmallControls,
} from "./support/layoutChecks";
import { listScenes, openScene } from "./support/sceneRunner";
import { VARIANTS } from "./support/variants";

const WCAG_TAGS = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];

async function findWcagViolations(page: Page) {
  // Legacy mode analyses in the page itself; the default opens a second page, which only frames need.
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().withTags(WCAG_TAGS).analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
  );
}

for (const variant of [VARIANTS.light, VARIANTS.simple]) {
  test.describe(variant.name, () => {
    test.use(variant.browserOptions);

    for (const scene of listScenes(variant)) {
      test(`${scene.id} meets WCAG AA with 44 px targets`, async ({ page, app }) => {
        await openScene(page, app, scene, variant);

        expect.soft(await findSmallControls(page)).toEqual([]);
        expect(await findWcagViolations(page)).toEqual([]);
      });
    }
  });
}

for (const variant of [VARIANTS.german, VARIANTS.polish]) {
  test.describe(variant.name, () => {
    test.use(variant.browserOptions);

    for (const scene of listScenes(variant).filter(({ isMidSwipe }) => !isMidSwipe)) {
      test(`${scene.id} fits 320 dp at extra large text`, async ({ page, app }) => {
        await openScene(page, app, scene, variant);

        expect.soft(await findOverflowingControls(page)).toEqual([]);
        expect.soft(await findBrokenWords(page, scene.truncatedTexts)).toEqual([]);
        expect(await findClippedTexts(page, scene.truncatedTexts)).toEqual([]);
      });
    }
  });
}
