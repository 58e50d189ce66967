import { cpSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import path from "node:path";

import { PREVIEW_DIRECTORY } from "./paths";
import { runExpo } from "./runCli";

const BUNDLE_NAME = "preview.js";

rmSync(PREVIEW_DIRECTORY, { recursive: true, force: true });
cpSync("dev/public", PREVIEW_DIRECTORY, { recursive: true, filter: (source) => !source.endsWith(".html") });
writeFileSync(
  path.join(PREVIEW_DIRECTORY, "index.html"),
  readFileSync("dev/public/preview.html", "utf8").replace(/\/dev\/index\.bundle[^"]*/, BUNDLE_NAME),
);

process.exitCode = runExpo([
  "export:embed",
  ...["--platform", "web"],
  ...["--dev", "false"],
  ...["--entry-file", "dev/index.tsx"],
  ...["--bundle-output", path.join(PREVIEW_DIRECTORY, BUNDLE_NAME)],
  ...["--assets-dest", PREVIEW_DIRECTORY],
]);
