import { readFileSync } from "node:fs";
import path from "node:path";

import { chromium } from "@playwright/test";

import { getLaunchOptions } from "./findChromium";
import { CAPTURE_DIRECTORY } from "./paths";

const COLUMN_WIDTH_PX = 400;
const STYLE = `
  body { display: flex; align-items: start; margin: 0; background: #d9d2c5; font: 600 14px sans-serif; color: #1b2438; }
  figure { flex: none; box-sizing: border-box; width: ${COLUMN_WIDTH_PX}px; margin: 0; padding: 12px; }
  figcaption { padding-bottom: 8px; text-align: center; }
  img { display: block; width: 100%; border-radius: 16px; }`;

export interface ContactSheet {
  outputPath: string;
  captureIds: string[];
  hasCaptions: boolean;
}

function renderFigure(captureId: string, hasCaption: boolean): string {
  const base64 = readFileSync(path.join(CAPTURE_DIRECTORY, `${captureId}.png`), "base64");
  const caption = hasCaption ? `<figcaption>${captureId}</figcaption>` : "";
  return `<figure>${caption}<img src="data:image/png;base64,${base64}"></figure>`;
}

export async function writeContactSheets(sheets: ContactSheet[]): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage();
  for (const { outputPath, captureIds, hasCaptions } of sheets) {
    const figures = captureIds.map((captureId) => renderFigure(captureId, hasCaptions));
    await page.setViewportSize({ width: captureIds.length * COLUMN_WIDTH_PX, height: 100 });
    await page.setContent(`<!doctype html><style>${STYLE}</style>${figures.join("")}`);
    await page.screenshot({ path: outputPath, fullPage: true });
    console.log(outputPath);
  }
  await browser.close();
}
