import { buildDocument, buildReceipt } from "../../../test/builders";
import type { FakeServices } from "../../../test/fakes/createFakeServices";
import { flushPromises, startStore } from "../../../test/startStore";
import { createInstall } from "../../../test/storedData";
import { CAMERA_DRAFT_KEY, writeCameraDraft } from "../../persistence/photos/cameraDraft";
import { loadData } from "../core/thunks";
import { createAppStore } from "../createAppStore";

const ORPHAN_PATH = "photos/orphan.jpg";
const REFERENCED_PATHS = ["photos/back.jpg", "photos/deleted.jpg", "photos/front.jpg", "photos/receipt.jpg"];

async function createInstallWithOrphan() {
  const services = await createInstall({
    data: {
      receipts: [buildReceipt({ photoPath: "photos/receipt.jpg" })],
      documents: [
        buildDocument({ leadDays: 90, photoPath: "photos/front.jpg", backPhotoPath: "photos/back.jpg" }),
      ],
      deletedRecords: [
        {
          id: "deletion:documents:0",
          deletionId: "deletion",
          deletedAt: "2027-01-12T10:00:00.000Z",
          collection: "documents",
          record: buildDocument({ photoPath: "photos/deleted.jpg" }),
        },
      ],
    },
  });
  for (const path of [...REFERENCED_PATHS, ORPHAN_PATH]) {
    await services.photoStorage.writeBase64(path, "AAAA");
  }
  return services.restart();
}

function listPhotoPaths({ photoStorage }: FakeServices) {
  return [...photoStorage.files.keys()].sort();
}

test("start-up removes only the files that nothing refers to", async () => {
  const services = await createInstallWithOrphan();

  await startStore(services);

  expect(listPhotoPaths(services)).toEqual(REFERENCED_PATHS);
});

test("the photos of a camera draft are kept", async () => {
  const services = await createInstallWithOrphan();
  const draft = { routeName: "DocumentEditor", routeParams: {}, values: {}, field: "backPhotoPath" };
  await writeCameraDraft(services.storage, { ...draft, importedPaths: [ORPHAN_PATH] });

  await startStore(services);

  expect(listPhotoPaths(services)).toContain(ORPHAN_PATH);
});

test("nothing is removed when the camera draft is unreadable", async () => {
  const services = await createInstallWithOrphan();
  services.storage.entries.set(CAMERA_DRAFT_KEY, "{");

  await startStore(services);

  expect(listPhotoPaths(services)).toContain(ORPHAN_PATH);
});

test("nothing is removed when a record is invalid", async () => {
  const services = await createInstallWithOrphan();
  const { entries } = services.storage;
  entries.forEach((text, key) => entries.set(key, text.replace('"leadDays":90', '"leadDays":91')));

  await startStore(services);

  expect(listPhotoPaths(services)).toEqual([...REFERENCED_PATHS, ORPHAN_PATH].sort());
});

test("nothing is removed when the data loads only on a retry", async () => {
  const services = await createInstallWithOrphan();
  jest.spyOn(services.storage, "multiGet").mockRejectedValueOnce(new Error("Read failed"));
  const store = await startStore(services);

  await store.dispatch(loadData());
  await flushPromises();

  expect(store.getState().storage.status).toBe("ready");
  expect(listPhotoPaths(services)).toContain(ORPHAN_PATH);
});

test("a file that is written as soon as the data has loaded is kept", async () => {
  const services = await createInstallWithOrphan();

  await createAppStore(services).dispatch(loadData());
  await services.photoStorage.writeBase64("photos/new.jpg", "AAAA");
  await flushPromises();

  expect(listPhotoPaths(services)).toEqual([...REFERENCED_PATHS, "photos/new.jpg"].sort());
});
