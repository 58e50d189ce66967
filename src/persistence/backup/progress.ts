import { BackupError } from "./BackupError";

export interface ProgressOptions {
  signal?: AbortSignal;
  /** Receives a fraction from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

// React Native's AbortSignal has no `throwIfAborted`.
export function assertNotCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) {
    throw new BackupError("cancelled");
  }
}

/** Throws a `BackupError` with reason "cancelled" once `signal` is aborted. */
export function reportProgress({ signal, onProgress }: ProgressOptions, fraction: number): void {
  assertNotCancelled(signal);
  onProgress?.(fraction);
}
