import { readFileSync } from "node:fs";
import path from "node:path";

import { LOGO_SVG } from "./logoSvg";

test("the generated logo matches assets/logo.svg", () => {
  const source = readFileSync(path.join(__dirname, "../../assets/logo.svg"), "utf8");

  expect(LOGO_SVG).toBe(source.replaceAll("\r\n", "\n"));
});
