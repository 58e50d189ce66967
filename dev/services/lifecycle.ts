import type { AppLifecycle, AppStatus } from "../../src/services/services";

const listeners = new Set<(status: AppStatus) => void>();

document.addEventListener("visibilitychange", () => setAppStatus(document.hidden ? "background" : "active"));

export function setAppStatus(status: AppStatus): void {
  listeners.forEach((listener) => listener(status));
}

export const lifecycle: AppLifecycle = {
  subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
  hideSplashScreen: () => document.getElementById("splash")?.remove(),
  // Safari has no `requestIdleCallback`.
  waitUntilIdle: () => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve))),
};
