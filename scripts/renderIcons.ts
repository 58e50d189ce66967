import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";

import { chromium } from "@playwright/test";

import { getLaunchOptions } from "./findChromium";
import { PROJECT_DIRECTORY } from "./paths";

interface IconImage {
  fileName: string;
  sidePx: number;
  /** The logo's share of the image's side. */
  logoScale: number;
  css?: string;
  isOpaque?: boolean;
}

const ASSET_DIRECTORY = path.join(PROJECT_DIRECTORY, "assets");
const LOGO_MODULE_PATH = path.join(PROJECT_DIRECTORY, "src", "components", "logoSvg.ts");

const WHITE_SILHOUETTE_CSS = "svg { filter: brightness(0) invert(1) }";

// Android may crop an adaptive icon to a circle whose diameter is 61% of its side.
const ICON_IMAGES: readonly IconImage[] = [
  {
    fileName: "icon.png",
    sidePx: 1024,
    logoScale: 0.74,
    css: "body { background: #F7F2EA }",
    isOpaque: true,
  },
  { fileName: "adaptive-icon.png", sidePx: 1024, logoScale: 0.5 },
  { fileName: "monochrome-icon.png", sidePx: 1024, logoScale: 0.5, css: WHITE_SILHOUETTE_CSS },
  { fileName: "notification-icon.png", sidePx: 96, logoScale: 1, css: WHITE_SILHOUETTE_CSS },
  { fileName: "splash.png", sidePx: 1024, logoScale: 1 },
  { fileName: "splash-dark.png", sidePx: 1024, logoScale: 1, css: "#egg { fill: #94C4EC }" },
];

async function renderIcons(): Promise<void> {
  const logoSvg = await readFile(path.join(ASSET_DIRECTORY, "logo.svg"), "utf8");
  await writeFile(
    LOGO_MODULE_PATH,
    `// Generated from assets/logo.svg by \`npm run icons\`.\nexport const LOGO_SVG = \`${logoSvg}\`;\n`,
  );

  const browser = await chromium.launch(getLaunchOptions());
  try {
    for (const { fileName, sidePx, logoScale, css = "", isOpaque = false } of ICON_IMAGES) {
      const page = await browser.newPage({ viewport: { width: sidePx, height: sidePx } });
      await page.setContent(`<!doctype html>
        <style>
          body { margin: 0; height: 100vh; display: grid; place-items: center }
          svg { width: ${sidePx * logoScale}px }
          ${css}
        </style>
        ${logoSvg}`);
      await page.screenshot({ path: path.join(ASSET_DIRECTORY, fileName), omitBackground: !isOpaque });
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();
