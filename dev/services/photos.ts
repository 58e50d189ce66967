import { clear, createStore, del, entries, get, keys, set } from "idb-keyval";

import { MAX_PHOTO_SIDE_PX, type PhotoPicker, type PhotoStorage } from "../../src/services/photos";
import { getDeviceState } from "../deviceState";
import { chooseFile } from "./fileDialogs";

/** An image element fails to decode it, as it would fail on a missing file. */
const MISSING_PHOTO_URI = "data:image/jpeg;base64,";

const store = createStore("nidelo-photos", "photos");
const uriByPath = new Map<string, string>();

/** Call it before the app renders, because `PhotoStorage.getUri` is synchronous. */
export async function loadPhotoUris(): Promise<void> {
  for (const [path, blob] of await entries<string, Blob>(store)) {
    uriByPath.set(path, URL.createObjectURL(blob));
  }
}

export function clearPhotos(): Promise<void> {
  uriByPath.clear();
  return clear(store);
}

async function writeBlob(path: string, blob: Blob): Promise<void> {
  await set(path, blob, store);
  uriByPath.set(path, URL.createObjectURL(blob));
}

export async function writeCanvas(path: string, canvas: HTMLCanvasElement): Promise<void> {
  const dataUrl = canvas.toDataURL("image/jpeg", 0.8);
  await photoStorage.writeBase64(path, getBase64(dataUrl));
}

export function createCanvasContext(width: number, height: number): CanvasRenderingContext2D {
  const context = Object.assign(document.createElement("canvas"), { width, height }).getContext("2d");
  if (!context) {
    throw new Error(`Cannot create a 2D context with width ${width} and height ${height}`);
  }
  return context;
}

function getBase64(dataUrl: string): string {
  return dataUrl.slice(dataUrl.indexOf(",") + 1);
}

function readDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

export const photoStorage: PhotoStorage = {
  listPaths: () => keys<string>(store),
  getUri: (path) => uriByPath.get(path) ?? MISSING_PHOTO_URI,
  async importImage(sourceUri, path) {
    const image = Object.assign(new Image(), { src: sourceUri });
    await image.decode();
    const scale = Math.min(1, MAX_PHOTO_SIDE_PX / Math.max(image.width, image.height));
    const context = createCanvasContext(Math.round(image.width * scale), Math.round(image.height * scale));
    context.drawImage(image, 0, 0, context.canvas.width, context.canvas.height);
    await writeCanvas(path, context.canvas);
    URL.revokeObjectURL(sourceUri);
  },
  async readBase64(path) {
    const blob = await get<Blob>(path, store);
    return blob && getBase64(await readDataUrl(blob));
  },
  async writeBase64(path, base64) {
    const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
    await writeBlob(path, new Blob([bytes], { type: "image/jpeg" }));
  },
  async remove(path) {
    await del(path, store);
    uriByPath.delete(path);
  },
};

export const photoPicker: PhotoPicker = {
  async pickPhoto(source) {
    if (getDeviceState()[`${source}Permission`] === "denied") {
      return { status: "denied" };
    }
    const file = await chooseFile("image/*");
    return file ? { status: "picked", uri: URL.createObjectURL(file) } : { status: "cancelled" };
  },
  getPendingPhotoUri: async () => undefined,
};
