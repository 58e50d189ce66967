import { Platform } from "react-native";

import type { FakeServices } from "../fakes/createFakeServices";
import { pressButton } from "../renderApp";

/** Takes a backup that has just been started to the share sheet, and returns the text of the shared file. */
export async function shareStartedBackup({ files, sharing }: FakeServices): Promise<string> {
  if (Platform.OS === "android") {
    await pressButton("Share");
  }
  return files.readExportText(sharing.sharedFiles.at(-1)!.uri);
}
