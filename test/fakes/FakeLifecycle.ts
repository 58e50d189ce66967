import type { AppLifecycle, AppStatus } from "../../src/services/services";
import type { FaultInjector } from "./FaultInjector";

export class FakeLifecycle implements AppLifecycle {
  private readonly listeners = new Set<(status: AppStatus) => void>();

  constructor(private readonly faults: FaultInjector) {}

  subscribe(listener: (status: AppStatus) => void): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  hideSplashScreen(): void {}

  waitUntilIdle(): Promise<void> {
    return this.faults.runUncounted(() => undefined);
  }

  emit(status: AppStatus): void {
    if (!this.faults.isStopped) {
      this.listeners.forEach((listener) => listener(status));
    }
  }
}
