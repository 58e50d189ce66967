import { useRoute } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef, useState } from "react";

import { useAppDispatch } from "../../hooks/storeHooks";
import { useForm, type Form, type FormOptions } from "../../hooks/useForm";
import type { PhotoSource } from "../../services/photos";
import {
  importPhoto,
  pickPhoto,
  releaseDraftPhotos,
  type PhotoFailure,
  type PhotoResult,
} from "../../store/photos/thunks";
import type { CameraDraftParams } from "./useCameraDraftRecovery";

type PhotoFieldName = "photoPath" | "backPhotoPath";
type PhotoDraft = Partial<Record<PhotoFieldName, string>>;

export interface PhotoFieldBinding {
  path?: string;
  isBusy: boolean;
  failure?: PhotoFailure;
  onPick: (source: PhotoSource) => void;
  onRemove: () => void;
}

export interface PhotoForm<Draft> extends Form<Draft> {
  /** Spread the result on a `PhotoField`. */
  bindPhotoField: (field: PhotoFieldName & keyof Draft) => PhotoFieldBinding;
}

/**
 * `useForm` for a stack screen with photos. It removes every file that it imported and no saved record
 * refers to, makes `submit` wait for an import, and resumes a draft after Android has terminated the app.
 */
export function usePhotoForm<Draft extends PhotoDraft, Value>(
  options: FormOptions<Draft, Value>,
): PhotoForm<Draft> {
  const dispatch = useAppDispatch();
  const route = useRoute();
  const { cameraDraft, ...routeParams } = (route.params ?? {}) as CameraDraftParams;
  const form = useForm({ ...options, resumedDraft: cameraDraft?.values as Draft | undefined });
  const draftPhotos: PhotoDraft = form.draft;

  const [busyField, setBusyField] = useState(cameraDraft?.pendingPhotoUri && cameraDraft.field);
  const [lastFailure, setLastFailure] = useState<{ field: PhotoFieldName; failure: PhotoFailure }>();
  const [importedPaths] = useState(() => new Set(cameraDraft?.importedPaths));
  const pendingResult = useRef<Promise<PhotoResult>>(undefined);
  const isMounted = useRef(true);

  const setPhoto = (field: PhotoFieldName, path: string | undefined): void => {
    const previousPath = draftPhotos[field];
    form.updateDraft({ [field]: path } as Partial<Draft>);
    if (previousPath !== undefined && importedPaths.delete(previousPath)) {
      void dispatch(releaseDraftPhotos([previousPath]));
    }
  };

  const receivePhoto = (field: PhotoFieldName, result: PhotoResult): PhotoResult => {
    if (result.status === "imported") {
      importedPaths.add(result.path);
      setPhoto(field, result.path);
    } else if (result.status === "failed") {
      setLastFailure({ field, failure: result.failure });
    }
    pendingResult.current = undefined;
    setBusyField(undefined);
    return result;
  };

  const startPick = (field: PhotoFieldName, source: PhotoSource): void => {
    if (pendingResult.current) {
      return;
    }
    setBusyField(field);
    setLastFailure(undefined);
    const editorState = { routeName: route.name, routeParams, values: draftPhotos, field };
    const request = dispatch(pickPhoto(source, { ...editorState, importedPaths: [...importedPaths] }));
    pendingResult.current = request.then((result) => receivePhoto(field, result));
  };

  const importPendingPhoto = useEffectEvent(() => {
    if (cameraDraft?.pendingPhotoUri) {
      const request = dispatch(importPhoto(cameraDraft.pendingPhotoUri));
      pendingResult.current = request.then((result) =>
        receivePhoto(cameraDraft.field as PhotoFieldName, result),
      );
    }
  });

  const releaseImportedPhotos = useEffectEvent(async () => {
    await pendingResult.current;
    await dispatch(releaseDraftPhotos([...importedPaths]));
  });

  useEffect(() => {
    isMounted.current = true;
    importPendingPhoto();
    return () => {
      isMounted.current = false;
      void releaseImportedPhotos();
    };
  }, []);

  return {
    ...form,
    isDirty: form.isDirty || busyField !== undefined,
    submit: async () => {
      const result = await pendingResult.current;
      // After a failed import the editor stays open with its message. Once it is closed, its files are gone.
      return result?.status !== "failed" && isMounted.current && form.submit();
    },
    bindPhotoField: (field) => ({
      path: draftPhotos[field],
      isBusy: busyField === field,
      failure: lastFailure?.field === field ? lastFailure.failure : undefined,
      onPick: (source) => startPick(field, source),
      onRemove: () => {
        setLastFailure(undefined);
        setPhoto(field, undefined);
      },
    }),
  };
}
