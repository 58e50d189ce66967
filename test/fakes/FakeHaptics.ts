import type { Haptics } from "../../src/services/services";

export class FakeHaptics implements Haptics {
  lightImpactCount = 0;

  playLightImpact(): void {
    this.lightImpactCount += 1;
  }
}
