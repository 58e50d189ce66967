import { createDefaultSettings } from "../domain/settings";
import { createTheme } from "./createTheme";

const SETTINGS = createDefaultSettings(["en"]);
const SYSTEM = { isDark: false, fontScale: 1, windowWidth: 390, isReducedMotion: false };

test("Simple mode derives large text, high contrast and large targets", () => {
  expect(createTheme({ ...SETTINGS, mode: "simple" }, SYSTEM)).toMatchObject({
    textScale: 1.3,
    scheme: "lightHighContrast",
    touchTarget: 64,
  });
});

test("Simple mode keeps a larger stored text scale", () => {
  expect(createTheme({ ...SETTINGS, mode: "simple", textScale: 1.6 }, SYSTEM).textScale).toBe(1.6);
});

test("the product of the app's and the system's text scale is capped", () => {
  expect(createTheme({ ...SETTINGS, textScale: 1.6 }, { ...SYSTEM, fontScale: 3.6 }).textScale).toBe(2.4);
});

test.each([
  ["system", "dark"],
  ["light", "light"],
])("theme %s on a dark system gives the %s scheme", (theme, expected) => {
  expect(createTheme({ ...SETTINGS, theme }, { ...SYSTEM, isDark: true }).scheme).toBe(expected);
});

test("reduced motion turns animations off", () => {
  expect(createTheme(SETTINGS, { ...SYSTEM, isReducedMotion: true }).motionDuration).toBe(0);
});
