import type { Page } from "@playwright/test";

import type { DeviceSettings } from "../../dev/deviceState";
import type { PreviewApi } from "../../dev/previewApi";
import { createSampleData } from "../../dev/sampleData";
import type { AppData } from "../../src/domain/appData";
import type { LocalDateTime } from "../../src/domain/dates";
import type { Settings } from "../../src/domain/settings";
import { toTimestamp, toZonedTime } from "../../src/domain/timeZones";
import { buildData } from "../../test/builders";

const DEFAULT_TIME = "2027-03-09T09:41";

export interface OpenOptions {
  /** "none" is a new install, and "empty" is one that has finished first run. The default is "sample". */
  data?: "none" | "empty" | "sample" | AppData;
  /** Overrides the settings of `data`. A new install has no settings to override. */
  settings?: Partial<Settings>;
  /** The wall-clock time at which the clock starts running. */
  time?: LocalDateTime;
  /** The notification permission defaults to "undetermined" on a new install, and otherwise to "granted". */
  device?: Partial<DeviceSettings>;
  /** False leaves the photos that `data` refers to missing. */
  hasPhotos?: boolean;
}

/** Opens the app in the preview, and controls the phone that the preview simulates. */
export class PreviewApp {
  constructor(
    private readonly page: Page,
    private readonly timeZone: string,
  ) {}

  async open({ data = "sample", settings, time = DEFAULT_TIME, device, hasPhotos }: OpenOptions = {}) {
    const timestamp = toTimestamp(time, this.timeZone);
    await this.page.clock.install({ time: timestamp });
    await this.page.goto("/?frameless&paused");
    if (data !== "none") {
      const appData = this.resolveData(data, timestamp);
      // Playwright serialises one string far faster than thousands of records.
      const json = JSON.stringify({ ...appData, settings: { ...appData.settings, ...settings } });
      await this.page.evaluate((input) => window.preview.storeData(JSON.parse(input.json), input.hasPhotos), {
        json,
        hasPhotos,
      });
    }
    await this.configureDevice({
      notificationPermission: data === "none" ? "undetermined" : "granted",
      ...device,
    });
    await this.page.clock.setSystemTime(timestamp);
    await this.page.evaluate(() => window.preview.startApp());
    await this.waitUntilStarted();
  }

  /** Cold-starts the app, with its data, notifications and clock kept. */
  async restart() {
    await this.page.reload();
    await this.waitUntilStarted();
  }

  /** Jumps the clock forward to `time`, firing the timers that are due and delivering the due notifications. */
  async advanceClockTo(time: LocalDateTime) {
    const currentTimestamp = await this.page.evaluate(() => Date.now());
    await this.page.clock.fastForward(toTimestamp(time, this.timeZone) - currentTimestamp);
  }

  /** Sends the app to the background, and brings it back at `time`. */
  async leaveAppUntil(time: LocalDateTime) {
    await this.setPageHidden(true);
    await this.advanceClockTo(time);
    await this.setPageHidden(false);
  }

  listNotifications() {
    return this.page.evaluate(() => window.preview.listNotifications());
  }

  fireNotification(...args: Parameters<PreviewApi["fireNotification"]>) {
    return this.page.evaluate((values) => window.preview.fireNotification(...values), args);
  }

  configureDevice(changes: Partial<DeviceSettings>) {
    return this.page.evaluate((values) => window.preview.configureDevice(values), changes);
  }

  getDeviceState() {
    return this.page.evaluate(() => window.preview.getDeviceState());
  }

  private resolveData(data: "empty" | "sample" | AppData, timestamp: number) {
    if (data === "sample") {
      return createSampleData(toZonedTime(timestamp, this.timeZone));
    }
    return data === "empty" ? buildData() : data;
  }

  private setPageHidden(isHidden: boolean) {
    return this.page.evaluate((value) => {
      Object.defineProperty(document, "hidden", { value, configurable: true });
      document.dispatchEvent(new Event("visibilitychange"));
    }, isHidden);
  }

  private waitUntilStarted() {
    return this.page.locator("#splash").waitFor({ state: "detached" });
  }
}
