import type { HostInstance } from "react-native";

import type { ScreenReader } from "../../src/services/services";

export class FakeScreenReader implements ScreenReader {
  readonly focusedViews: HostInstance[] = [];
  private isEnabled = false;
  private readonly listeners = new Set<(isEnabled: boolean) => void>();

  subscribe(listener: (isEnabled: boolean) => void): () => void {
    this.listeners.add(listener);
    listener(this.isEnabled);
    return () => void this.listeners.delete(listener);
  }

  moveFocus(view: HostInstance): void {
    this.focusedViews.push(view);
  }

  setEnabled(isEnabled: boolean): void {
    this.isEnabled = isEnabled;
    this.listeners.forEach((listener) => listener(isEnabled));
  }
}
