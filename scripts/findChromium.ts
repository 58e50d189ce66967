import type { LaunchOptions } from "@playwright/test";
import which from "which";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome", "chrome"];

const DISABLED_FEATURES = [
  // Chromium renders these hidden pages for every new context, which costs a third of a test's CPU time.
  "WebUIOmniboxPopup",
  "WebUIOmniboxAimPopup",
  "WebUIOmniboxFullPopup",
  "PreloadTopChromeWebUI",
  // The argument replaces Playwright's own list. These entries of it stop network requests and held frames.
  "AimEnabled",
  "LensOverlay",
  "MediaRouter",
  "NetworkTimeServiceQuerying",
  "OptimizationHints",
  "PreconnectToSearch",
  "PaintHolding",
  "DestroyProfileOnBrowserClose",
];

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(
      `PATH has none of ${EXECUTABLE_NAMES.join(", ")}. Install Chromium or set CHROMIUM_PATH.`,
    );
  }
  return executablePath;
}

export function getLaunchOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    // Playwright's default arguments already turn off background networking, component updates and sync.
    args: [
      "--disable-gpu",
      "--disable-quic",
      "--font-render-hinting=none",
      `--disable-features=${DISABLED_FEATURES.join()}`,
    ],
  };
}
