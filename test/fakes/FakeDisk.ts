/** The free space that photos and exported files share. */
export class FakeDisk {
  availableBytes = 8 * 1024 ** 3;

  allocate(byteCount: number): void {
    if (byteCount > this.availableBytes) {
      throw new Error(`No space left on device: ${byteCount} bytes needed, ${this.availableBytes} available`);
    }
    this.availableBytes -= byteCount;
  }

  release(byteCount: number): void {
    this.availableBytes += byteCount;
  }
}
