import type { Sharing } from "../../src/services/services";
import type { FaultInjector } from "./FaultInjector";

export class FakeSharing implements Sharing {
  readonly sharedTexts: string[] = [];
  /** `files.readExportText(uri)` gives the contents of an exported file. */
  readonly sharedFiles: { uri: string; mimeType: string }[] = [];
  /** While true, the share sheet fails to open. */
  isFailing = false;

  constructor(private readonly faults: FaultInjector) {}

  shareText(text: string): Promise<void> {
    return this.openShareSheet(() => this.sharedTexts.push(text));
  }

  shareFile(uri: string, mimeType: string): Promise<void> {
    return this.openShareSheet(() => this.sharedFiles.push({ uri, mimeType }));
  }

  private openShareSheet(recordCall: () => void): Promise<void> {
    return this.faults.runUncounted(() => {
      if (this.isFailing) {
        throw new Error("The share sheet failed to open");
      }
      recordCall();
    });
  }
}
