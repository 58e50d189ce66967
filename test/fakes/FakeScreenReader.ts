import type { ScreenReader } from "../../src/services/services";

export class FakeScreenReader implements ScreenReader {
  private isEnabled = false;
  private readonly listeners = new Set<(isEnabled: boolean) => void>();

  subscribe(listener: (isEnabled: boolean) => void) {
    this.listeners.add(listener);
    listener(this.isEnabled);
    return () => this.listeners.delete(listener);
  }

  setEnabled(isEnabled: boolean) {
    this.isEnabled = isEnabled;
    this.listeners.forEach((listener) => listener(isEnabled));
  }
}
