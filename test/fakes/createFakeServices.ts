import type { LocalDateTime } from "../../src/domain/dates";
import type { NotificationPermission } from "../../src/services/notifier";
import type { DeviceLocale, Services } from "../../src/services/services";
import { FakeClock } from "./FakeClock";
import { createFakeDevice, type FakePlatform, type FakeDevice } from "./fakeDevice";
import { FakeDeviceLock } from "./FakeDeviceLock";
import { FakeFiles } from "./FakeFiles";
import { FakeHaptics } from "./FakeHaptics";
import { FakeLifecycle } from "./FakeLifecycle";
import { FakeLinks } from "./FakeLinks";
import { FakeNotifier } from "./FakeNotifier";
import { FakePhotoPicker } from "./FakePhotoPicker";
import { FakePhotoStorage } from "./FakePhotoStorage";
import { FakeScreenReader } from "./FakeScreenReader";
import { FakeSharing } from "./FakeSharing";
import { FakeStorage } from "./FakeStorage";
import { FaultInjector } from "./FaultInjector";

export interface FakeServicesOptions {
  platform?: FakePlatform;
  /** The wall clock in `timeZone`. */
  now?: LocalDateTime;
  timeZone?: string;
  locale?: Partial<DeviceLocale>;
  permission?: NotificationPermission;
}

export interface FakeServices extends Services {
  notifier: FakeNotifier;
  storage: FakeStorage;
  photoStorage: FakePhotoStorage;
  photoPicker: FakePhotoPicker;
  files: FakeFiles;
  sharing: FakeSharing;
  links: FakeLinks;
  clock: FakeClock;
  lifecycle: FakeLifecycle;
  screenReader: FakeScreenReader;
  haptics: FakeHaptics;
  deviceLock: FakeDeviceLock;
  faults: FaultInjector;
  /** Terminates this process, and returns the services of a new one, with no faults, on the same device. */
  restart(): FakeServices;
}

const DEFAULT_LOCALE: DeviceLocale = {
  languageCodes: ["en"],
  regionCode: "GB",
  currencyCode: "EUR",
  firstWeekday: 1,
  uses24HourClock: true,
};

export function createFakeServices({
  platform = "ios",
  now = "2027-01-13T12:00",
  timeZone = "Europe/Berlin",
  locale,
  permission = "granted",
}: FakeServicesOptions = {}): FakeServices {
  const clock = new FakeClock(now, timeZone);
  return startProcess(createFakeDevice(platform, clock, { ...DEFAULT_LOCALE, ...locale }, permission));
}

function startProcess(device: FakeDevice): FakeServices {
  const faults = new FaultInjector();
  return {
    notifier: new FakeNotifier(device, faults),
    storage: new FakeStorage(device, faults),
    photoStorage: new FakePhotoStorage(device, faults),
    photoPicker: new FakePhotoPicker(device, faults),
    files: new FakeFiles(device, faults),
    sharing: new FakeSharing(faults),
    links: new FakeLinks(faults),
    clock: device.clock,
    lifecycle: new FakeLifecycle(faults),
    screenReader: new FakeScreenReader(),
    haptics: new FakeHaptics(),
    deviceLock: new FakeDeviceLock(device, faults),
    faults,
    appVersion: "1.0.0",
    getDeviceLocale: () => device.locale,
    generateId: () => {
      device.generatedIdCount += 1;
      return `fa4e0000-0000-4000-8000-${String(device.generatedIdCount).padStart(12, "0")}`;
    },
    restart: () => {
      faults.stop();
      return startProcess(device);
    },
  };
}
