import type { AuthenticationResult, DeviceLock } from "../../src/services/services";
import type { FakeDevice } from "./fakeDevice";
import type { FaultInjector } from "./FaultInjector";

export class FakeDeviceLock implements DeviceLock {
  /** The message of each prompt that the device showed. */
  readonly promptMessages: string[] = [];
  isAppSwitcherProtected = false;
  private readonly queuedResults: AuthenticationResult[] = [];

  constructor(
    private readonly device: FakeDevice,
    private readonly faults: FaultInjector,
  ) {}

  isAvailable(): Promise<boolean> {
    return this.faults.runUncounted(() => this.device.hasPasscode);
  }

  /** With nothing queued, the user cancels the prompt, which gives "failed". */
  authenticate(promptMessage: string): Promise<AuthenticationResult> {
    return this.faults.runUncounted(() => {
      if (!this.device.hasPasscode) {
        return "unavailable";
      }
      this.promptMessages.push(promptMessage);
      return this.queuedResults.shift() ?? "failed";
    });
  }

  setAppSwitcherProtection(isEnabled: boolean): Promise<void> {
    return this.faults.runUncounted(() => {
      this.isAppSwitcherProtected = isEnabled;
    });
  }

  queueResult(result: AuthenticationResult): void {
    this.queuedResults.push(result);
  }

  setHasPasscode(hasPasscode: boolean): void {
    this.device.hasPasscode = hasPasscode;
  }
}
