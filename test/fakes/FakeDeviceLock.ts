import type { AuthenticationResult, DeviceLock } from "../../src/services/services";
import type { FaultInjector } from "./FaultInjector";
import type { PhoneState } from "./phoneState";

export class FakeDeviceLock implements DeviceLock {
  /** The message of each prompt that the phone showed. */
  readonly promptMessages: string[] = [];
  isAppSwitcherProtected = false;
  private readonly phone: PhoneState;
  private readonly faults: FaultInjector;
  private readonly queuedResults: AuthenticationResult[] = [];

  constructor(phone: PhoneState, faults: FaultInjector) {
    this.phone = phone;
    this.faults = faults;
  }

  isAvailable(): Promise<boolean> {
    return this.faults.runUncounted(() => this.phone.hasPasscode);
  }

  /** With nothing queued, the user cancels the prompt, which gives "failed". */
  authenticate(promptMessage: string): Promise<AuthenticationResult> {
    return this.faults.runUncounted(() => {
      if (!this.phone.hasPasscode) {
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
    this.phone.hasPasscode = hasPasscode;
  }
}
