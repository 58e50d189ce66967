import { expect, test } from "./support/fixtures";
import {
  findBrokenWords,
  findClippedTexts,
  findOverflowingControls,
  findSmallControls,
} from "./support/layoutChecks";

test("findSmallControls reports a control of 43 px and not one of 44 px", async ({ page }) => {
  await page.setContent(`
    <div role="button" style="width: 44px; height: 43px">Low</div>
    <div role="button" style="width: 44px; height: 44px">Fine</div>`);

  expect(await findSmallControls(page)).toEqual(['"Low" is 44x43']);
});

test("findOverflowingControls reports a wide control unless it can be scrolled to", async ({ page }) => {
  await page.setContent(`
    <body style="margin: 0">
      <div role="button" style="width: 400px">Wide</div>
      <div style="overflow-x: auto"><div role="button" style="width: 400px">Chip</div></div>
    </body>`);

  expect(await findOverflowingControls(page)).toEqual(['"Wide" overflows by 10 px']);
});

test("findClippedTexts reports cut text and not scrollable text", async ({ page }) => {
  await page.setContent(`
    <div style="width: 20px; overflow: hidden">Einstellungen</div>
    <div style="width: 20px; overflow: auto">Dokumente</div>
    <div style="width: 90px; height: 20px; overflow: hidden">Neue Aufgabe anlegen</div>`);

  expect(await findClippedTexts(page)).toEqual([
    expect.stringMatching(/Einstellungen.*horizontally/),
    expect.stringMatching(/Neue Aufgabe.*vertically/),
  ]);
});

test("findBrokenWords reports a break inside a word, and not one at a space or a hyphen", async ({
  page,
}) => {
  await page.setContent(`
    <div style="width: 8ch; font-family: monospace; overflow-wrap: break-word">
      Neue Einstellungen Kassen-zettel
    </div>`);

  expect(await findBrokenWords(page)).toEqual(["Einstellungen"]);
});
