import type { FakeServices } from "../fakes/createFakeServices";

export function leaveAppFor({ lifecycle, clock }: FakeServices, durationMs: number) {
  lifecycle.emit("inactive");
  lifecycle.emit("background");
  clock.advanceBy(durationMs);
  lifecycle.emit("active");
}
