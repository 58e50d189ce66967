import type { SystemLinks } from "../../src/services/services";
import type { FaultInjector } from "./FaultInjector";

export class FakeLinks implements SystemLinks {
  readonly dialledNumbers: string[] = [];
  systemSettingsOpenCount = 0;
  /** False on a tablet that cannot make calls. */
  hasDialler = true;

  constructor(private readonly faults: FaultInjector) {}

  openDialler(phoneNumber: string): Promise<void> {
    return this.faults.runUncounted(() => {
      if (!this.hasDialler || !/^\+?\d+$/.test(phoneNumber)) {
        throw new Error(`Unable to open URL tel:${phoneNumber}`);
      }
      this.dialledNumbers.push(phoneNumber);
    });
  }

  openSystemSettings(): Promise<void> {
    return this.faults.runUncounted(() => {
      this.systemSettingsOpenCount += 1;
    });
  }
}
