/** Counts the storage, photo and file operations of one app process, and fails or stops a chosen one. */
export class FaultInjector {
  operationCount = 0;
  private failingOperation: number | undefined;
  private stoppingOperation: number | undefined;
  private hasStopped = false;

  get isStopped(): boolean {
    return this.hasStopped;
  }

  /** The `offset`th operation from now (1 is the next) rejects. A write may be half done. */
  failAt(offset: number): void {
    this.failingOperation = this.operationCount + offset;
  }

  /** The process is terminated halfway through the `offset`th operation from now (1 is the next). */
  stopAt(offset: number): void {
    this.stoppingOperation = this.operationCount + offset;
  }

  /** Terminates the process: its later calls have no effect and never settle. */
  stop(): void {
    this.hasStopped = true;
  }

  /** Clears the count and the planned faults. A stopped process stays stopped: use `restart()`. */
  reset(): void {
    this.operationCount = 0;
    this.failingOperation = undefined;
    this.stoppingOperation = undefined;
  }

  /** Runs a counted operation. If a fault hits it, `performPartially` runs in place of `perform`. */
  runOperation<T>(perform: () => T, performPartially?: () => void): Promise<T> {
    return this.runUncounted(() => {
      this.operationCount += 1;
      if (this.operationCount === this.stoppingOperation) {
        this.stop();
      } else if (this.operationCount !== this.failingOperation) {
        return perform();
      }
      performPartially?.();
      throw new Error(`Injected fault at operation ${this.operationCount}`);
    });
  }

  /** Runs a call that no fault targets, but that a stopped process cannot make. */
  async runUncounted<T>(perform: () => T): Promise<T> {
    if (this.hasStopped) {
      return createPendingPromise();
    }
    try {
      return perform();
    } catch (error) {
      return this.hasStopped ? createPendingPromise() : Promise.reject(error);
    }
  }
}

function createPendingPromise(): Promise<never> {
  return new Promise(() => {});
}
