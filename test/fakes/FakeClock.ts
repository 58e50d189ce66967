import type { LocalDateTime } from "../../src/domain/dates";
import { toTimestamp } from "../../src/domain/timeZones";
import type { Clock } from "../../src/services/services";

/** The time changes only when a test sets it. */
export class FakeClock implements Clock {
  private timestamp: number;
  private timeZone: string;

  constructor(now: LocalDateTime, timeZone: string) {
    this.timestamp = toTimestamp(now, timeZone);
    this.timeZone = timeZone;
  }

  getTimestamp(): number {
    return this.timestamp;
  }

  getTimeZone(): string {
    return this.timeZone;
  }

  setLocalTime(local: LocalDateTime): void {
    this.timestamp = toTimestamp(local, this.timeZone);
  }

  advanceBy(durationMs: number): void {
    this.timestamp += durationMs;
  }

  /** Keeps the instant, so the wall-clock time changes. */
  setTimeZone(timeZone: string): void {
    this.timeZone = timeZone;
  }
}
