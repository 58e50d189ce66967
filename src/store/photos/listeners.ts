import { collectPhotoPaths } from "../../domain/photoReferences";
import { readCameraDraft } from "../../persistence/photos/cameraDraft";
import { removePhotos } from "../../persistence/photos/releasedPhotos";
import { setLoadedData } from "../core/actions";
import type { StartListening } from "../storeTypes";

/** Removes the files that a terminated process left behind, but only after a start-up without any fault. */
export function addPhotoListeners(startListening: StartListening): void {
  startListening({
    actionCreator: setLoadedData,
    effect: async ({ payload: { data, invalidRecordCount } }, { getOriginalState, extra }) => {
      // An invalid record may refer to any file, and a load from the recovery screen follows a failed one.
      if (invalidRecordCount > 0 || getOriginalState().storage.status !== "loading") {
        return;
      }
      const { storage, photoStorage } = extra.services;
      // Both reads start before any screen renders, so no editor or restore has written a file yet.
      const result = await Promise.all([photoStorage.listPaths(), readCameraDraft(storage)]).catch(
        () => undefined,
      );
      if (!result) {
        return;
      }
      const [storedPaths, cameraDraft] = result;
      const referencedPaths = collectPhotoPaths(data);
      const orphanPaths = storedPaths.filter(
        (path) => !referencedPaths.has(path) && !cameraDraft?.importedPaths.includes(path),
      );
      await removePhotos(photoStorage, orphanPaths);
    },
  });
}
