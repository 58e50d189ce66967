import { mkdirSync, readdirSync, rmSync } from "node:fs";
import path from "node:path";
import { parseArgs } from "node:util";

import { COMMITTED_SCREENSHOTS } from "../e2e/screenshots/committedScreenshots";
import { VARIANTS } from "../e2e/support/variants";
import { writeContactSheets, type ContactSheet } from "./contactSheets";
import { CAPTURE_DIRECTORY, PROJECT_DIRECTORY } from "./paths";
import { runCli } from "./runCli";

const CAPTURES_PER_SHEET = 4;

const { values: options, positionals: scenePrefixes } = parseArgs({
  allowPositionals: true,
  options: {
    variant: { type: "string" },
    workers: { type: "string", default: "50%" },
    tall: { type: "boolean", default: false },
    committed: { type: "boolean", default: false },
    "skip-build": { type: "boolean", default: false },
  },
});
const variantNames = options.variant?.split(",") ?? Object.keys(VARIANTS);
const isUnfiltered = scenePrefixes.length === 0 && !options.variant && !options.tall;

/** Returns the regular expression that selects captures by their id, `<module>/<scene>.<variant>`. */
function getCapturePattern(): string {
  return options.committed
    ? ` (${Object.values(COMMITTED_SCREENSHOTS).flat().join("|")})$`
    : ` (${scenePrefixes.join("|")})\\S*\\.(${variantNames.join("|")})$`;
}

/** Groups the captures of `moduleName` by variant, and splits them into sheets. */
function listModuleSheets(moduleName: string): ContactSheet[] {
  const fileNames = readdirSync(path.join(CAPTURE_DIRECTORY, moduleName));
  const captureIds = variantNames
    .flatMap((variantName) => fileNames.filter((fileName) => fileName.endsWith(`.${variantName}.png`)))
    .map((fileName) => `${moduleName}/${path.basename(fileName, ".png")}`);
  return Array.from({ length: Math.ceil(captureIds.length / CAPTURES_PER_SHEET) }, (_, index) => ({
    outputPath: path.join(CAPTURE_DIRECTORY, `${moduleName}-${index + 1}.png`),
    captureIds: captureIds.slice(index * CAPTURES_PER_SHEET, (index + 1) * CAPTURES_PER_SHEET),
    hasCaptions: true,
  }));
}

function listCommittedSheets(): ContactSheet[] {
  return Object.entries(COMMITTED_SCREENSHOTS).map(([fileName, captureIds]) => ({
    outputPath: path.join(PROJECT_DIRECTORY, "screenshots", fileName),
    captureIds,
    hasCaptions: false,
  }));
}

async function captureScreenshots(): Promise<number> {
  const unknownName = variantNames.find((name) => !(name in VARIANTS));
  if (unknownName !== undefined) {
    throw new Error(`--variant must be among ${Object.keys(VARIANTS).join(", ")}, received ${unknownName}`);
  }
  if (!options["skip-build"] && runCli("tsx/cli", ["scripts/buildPreview.ts"]) !== 0) {
    return 1;
  }
  rmSync(CAPTURE_DIRECTORY, { recursive: true, force: true });
  mkdirSync(CAPTURE_DIRECTORY, { recursive: true });
  const exitCode = runCli(
    "@playwright/test/cli",
    ["test", "--config=e2e/screenshots", `--workers=${options.workers}`, `--grep=${getCapturePattern()}`],
    { TALL_CAPTURES: String(options.tall) },
  );
  await writeContactSheets([
    ...readdirSync(CAPTURE_DIRECTORY).flatMap(listModuleSheets),
    ...(exitCode === 0 && (isUnfiltered || options.committed) ? listCommittedSheets() : []),
  ]);
  return exitCode;
}

void captureScreenshots().then(process.exit);
