import { collectPhotoPaths, createPhotoPath } from "../../domain/photoReferences";
import {
  readCameraDraft,
  removeCameraDraft,
  writeCameraDraft,
  type CameraDraft,
} from "../../persistence/photos/cameraDraft";
import { removePhotos } from "../../persistence/photos/releasedPhotos";
import type { PhotoSource } from "../../services/photos";
import { showNotice } from "../core/noticeState";
import { selectCommittedData, selectI18n } from "../core/selectors";
import { runWithSystemUi } from "../lock/thunks";
import type { AppThunk } from "../storeTypes";

export type PhotoFailure = `${PhotoSource}Denied` | `${PhotoSource}Failed` | "importFailed";

export type PhotoResult =
  | { status: "imported"; path: string }
  | { status: "cancelled" }
  | { status: "failed"; failure: PhotoFailure };

export interface RecoveredCameraDraft extends CameraDraft {
  pendingPhotoUri?: string;
}

/** Opens the camera or the gallery and stores the photo. `cameraDraft` is on disk meanwhile. Never rejects. */
export function pickPhoto(source: PhotoSource, cameraDraft: CameraDraft): AppThunk<Promise<PhotoResult>> {
  return async (dispatch, _getState, { services: { storage, photoPicker } }) => {
    // The draft is only a precaution, so failing to write it must not keep the camera closed.
    await writeCameraDraft(storage, cameraDraft).catch(() => undefined);
    try {
      const result = await dispatch(runWithSystemUi(() => photoPicker.pickPhoto(source)));
      if (result.status === "picked") {
        return await dispatch(importPhoto(result.uri));
      }
      return result.status === "denied" ? { status: "failed", failure: `${source}Denied` } : result;
    } catch {
      return { status: "failed", failure: `${source}Failed` };
    } finally {
      await removeCameraDraft(storage);
    }
  };
}

/** Stores the image at `sourceUri` under a new name. Never rejects, and a failure leaves no file. */
export function importPhoto(sourceUri: string): AppThunk<Promise<PhotoResult>> {
  return async (_dispatch, _getState, { services: { photoStorage, generateId } }) => {
    const path = createPhotoPath(generateId());
    try {
      await photoStorage.importImage(sourceUri, path);
      return { status: "imported", path };
    } catch {
      await removePhotos(photoStorage, [path]);
      return { status: "failed", failure: "importFailed" };
    }
  };
}

/** Removes those of `paths` that no record refers to, once any save in progress has settled. */
export function releaseDraftPhotos(paths: readonly string[]): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { services, writer }) => {
    if (paths.length === 0) {
      return;
    }
    await writer.commit();
    const committedData = selectCommittedData(getState());
    if (committedData) {
      const referencedPaths = collectPhotoPaths(committedData);
      await removePhotos(
        services.photoStorage,
        paths.filter((path) => !referencedPaths.has(path)),
      );
    }
  };
}

/** Resolves to the draft that a terminated process left, and removes it, so that it reopens only once. Never rejects. */
export function takeCameraDraft(): AppThunk<Promise<RecoveredCameraDraft | undefined>> {
  return async (_dispatch, _getState, { services: { storage, photoPicker } }) => {
    const cameraDraft = await readCameraDraft(storage).catch(() => undefined);
    if (!cameraDraft) {
      return undefined;
    }
    const pendingPhotoUri = await photoPicker.getPendingPhotoUri().catch(() => undefined);
    await removeCameraDraft(storage);
    return { ...cameraDraft, pendingPhotoUri };
  };
}

export function sharePhoto(path: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { sharing, photoStorage } }) => {
    try {
      await dispatch(runWithSystemUi(() => sharing.shareFile(photoStorage.getUri(path), "image/jpeg")));
    } catch {
      dispatch(showNotice({ message: selectI18n(getState()).t("photos.shareFailed"), isError: true }));
    }
  };
}
