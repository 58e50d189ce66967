import { fireEvent, screen } from "@testing-library/react-native";
import { Image } from "react-native";

import { buildDocument } from "../../../test/builders";
import type { FakeServices } from "../../../test/fakes/createFakeServices";
import {
  advanceTimers,
  pressButton,
  renderApp,
  restartApp,
  runDeviceEvent,
  typeText,
} from "../../../test/renderApp";
import {
  isEditorOpen,
  openDocument,
  openNewPassport,
  renderWithDocument,
  STORED_PHOTO,
} from "../../../test/steps/documents";
import { readStoredData } from "../../../test/storedData";
import { collectPhotoPaths } from "../../domain/photoReferences";

async function startNewPassport() {
  const services = await renderApp();
  await openNewPassport();
  return services;
}

async function startEditingPassport() {
  const services = await renderWithDocument(buildDocument({ photoPath: "photos/stored.jpg" }));
  await openDocument("Passport");
  return services;
}

async function takePhoto(services: FakeServices) {
  const { base64 } = services.photoPicker.queuePhoto();
  await pressButton("Take a photo");
  return base64;
}

async function replacePhoto(services: FakeServices) {
  await pressButton("Replace");
  return takePhoto(services);
}

async function discardChanges() {
  await pressButton("Close");
  await pressButton("Discard changes");
}

/** Suspends the next import, and returns the function that lets it finish. */
function suspendImport({ photoStorage }: FakeServices) {
  const importImage = photoStorage.importImage.bind(photoStorage);
  let resolveImport = () => {};
  const promise = new Promise<void>((resolve) => (resolveImport = resolve));
  jest
    .spyOn(photoStorage, "importImage")
    .mockImplementationOnce((...args) => promise.then(() => importImage(...args)));
  return () => runDeviceEvent(resolveImport);
}

/** The files on disk are exactly those that the stored records refer to, and contain `expectedContents`. */
async function expectStoredPhotos(services: FakeServices, expectedContents: string[]) {
  const { files } = services.photoStorage;
  expect(new Set(files.keys())).toEqual(collectPhotoPaths(await readStoredData(services)));
  expect([...files.values()]).toEqual(expectedContents);
}

describe("draft lifecycle", () => {
  test("a cancelled editor leaves no file", async () => {
    const services = await startNewPassport();
    await takePhoto(services);

    await discardChanges();

    await expectStoredPhotos(services, []);
  });

  test("only the last of several draft photos is stored", async () => {
    const services = await startNewPassport();
    await takePhoto(services);
    const lastPhoto = await replacePhoto(services);

    await pressButton("Save document");

    await expectStoredPhotos(services, [lastPhoto]);
  });

  test("a cancelled replacement keeps the stored photo", async () => {
    const services = await startEditingPassport();
    await replacePhoto(services);

    await discardChanges();

    await expectStoredPhotos(services, [STORED_PHOTO]);
  });

  test("a removed photo loses its file on save, and not before", async () => {
    const services = await startEditingPassport();
    await pressButton("Remove");
    await expectStoredPhotos(services, [STORED_PHOTO]);

    await pressButton("Save document");

    await expectStoredPhotos(services, []);
  });

  test("delete and Undo keep the stored photo and drop the draft one", async () => {
    const services = await startEditingPassport();
    await replacePhoto(services);

    await pressButton("Delete");
    await pressButton("Undo");

    expect((await readStoredData(services)).documents).toHaveLength(1);
    await expectStoredPhotos(services, [STORED_PHOTO]);
  });

  test("after a failed write, a second save stores the draft photo", async () => {
    const services = await startEditingPassport();
    const photo = await replacePhoto(services);
    services.faults.failAt(2);
    await pressButton("Save document");
    expect(isEditorOpen()).toBe(true);

    await pressButton("Save document");

    await expectStoredPhotos(services, [photo]);
  });

  test("saving during an import waits for the photo", async () => {
    const services = await startNewPassport();
    const finishImport = suspendImport(services);
    const photo = await takePhoto(services);
    await pressButton("Save document");
    expect(screen.getByText("Adding the photo…")).toBeOnTheScreen();

    await finishImport();

    expect(isEditorOpen()).toBe(false);
    await expectStoredPhotos(services, [photo]);
  });

  test("discarding while a save waits for an import stores nothing", async () => {
    const services = await startNewPassport();
    const finishImport = suspendImport(services);
    await takePhoto(services);
    await pressButton("Save document");

    await discardChanges();
    await finishImport();

    expect((await readStoredData(services)).documents).toEqual([]);
    await expectStoredPhotos(services, []);
  });

  test("a failed import keeps the earlier photo and leaves no partial file", async () => {
    const services = await startEditingPassport();
    // The first operation writes the camera draft.
    services.faults.failAt(2);

    await replacePhoto(services);

    expect(screen.getByText(/^That photo couldn’t be added/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "View the photo" })).toBeOnTheScreen();
    await expectStoredPhotos(services, [STORED_PHOTO]);
  });
});

describe("messages", () => {
  test("a denied camera links to the system settings, and the gallery still works", async () => {
    const services = await startNewPassport();
    services.photoPicker.queueResult({ status: "denied" });
    await pressButton("Take a photo");
    expect(screen.getByRole("button", { name: "Open phone settings" })).toBeOnTheScreen();

    const { base64 } = services.photoPicker.queuePhoto();
    await pressButton("Choose a photo");
    await pressButton("Save document");

    await expectStoredPhotos(services, [base64]);
  });

  test("a gallery that fails gets a message", async () => {
    const services = await startNewPassport();
    services.photoPicker.queueResult(new Error("Cannot load the representation"));

    await pressButton("Choose a photo");

    expect(screen.getByText(/^That photo didn’t open/)).toBeOnTheScreen();
  });

  test("a missing file shows a placeholder", async () => {
    await startEditingPassport();

    fireEvent(screen.UNSAFE_getByType(Image), "error");

    expect(screen.getByText("This photo is missing", { includeHiddenElements: true })).toBeOnTheScreen();
  });
});

describe("terminated process", () => {
  async function openCameraWithoutResult(services: FakeServices, buttonName: string) {
    jest.spyOn(services.photoPicker, "pickPhoto").mockReturnValue(new Promise(() => {}));
    await pressButton(buttonName);
  }

  test("the editor reopens with its text, its earlier photo and the pending one", async () => {
    const firstProcess = await startNewPassport();
    await typeText("Number", "C01X04821");
    const front = await takePhoto(firstProcess);
    await pressButton("More options");
    await openCameraWithoutResult(firstProcess, "Take a photo, Photo of the back");
    const back = firstProcess.photoPicker.setPendingPhoto().base64;

    const services = await restartApp(firstProcess);
    await advanceTimers();
    await pressButton("Save document");

    expect((await readStoredData(services)).documents).toMatchObject([
      { title: "Passport", number: "C01X04821" },
    ]);
    await expectStoredPhotos(services, [front, back]);
  });

  test("a reopened edit asks before it is discarded, and reopens only once", async () => {
    const firstProcess = await startEditingPassport();
    await replacePhoto(firstProcess);
    await pressButton("Replace");
    await openCameraWithoutResult(firstProcess, "Take a photo");

    const services = await restartApp(firstProcess);
    await discardChanges();
    await expectStoredPhotos(services, [STORED_PHOTO]);
    await restartApp(services);

    expect(isEditorOpen()).toBe(false);
  });

  test("a draft photo is removed at the next start when the camera was already closed", async () => {
    const firstProcess = await startNewPassport();
    await takePhoto(firstProcess);

    const services = await restartApp(firstProcess);

    expect(isEditorOpen()).toBe(false);
    await expectStoredPhotos(services, []);
  });
});

describe("viewer", () => {
  test("a missing file gets a message and cannot be shared", async () => {
    jest
      .spyOn(Image, "getSize")
      .mockImplementation(async (_uri, _onSuccess, onFailure) => onFailure?.(new Error("No such file")));
    await startEditingPassport();

    await pressButton("View the photo");

    expect(screen.getByRole("heading", { name: "This photo is missing" })).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Share" })).toBeNull();
  });

  test("the photo is shared as a JPEG file", async () => {
    jest.spyOn(Image, "getSize").mockImplementation(async (_uri, onSuccess) => onSuccess?.(1600, 1200));
    const { sharing, photoStorage } = await startEditingPassport();
    await pressButton("View the photo");

    await pressButton("Share");

    expect(sharing.sharedFiles).toEqual([
      { uri: photoStorage.getUri("photos/stored.jpg"), mimeType: "image/jpeg" },
    ]);
  });
});
