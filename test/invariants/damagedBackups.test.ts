import fc from "fast-check";

import { BACKUP_COLLECTION_NAMES } from "../../src/domain/backup/backupContents";
import { buildBackupText, encodePhoto, inlinePhotos, readFixture, restoreFile } from "../backupFiles";
import { buildReceipt, buildTask } from "../builders";
import { flushPromises, launchStore } from "../startStore";
import { createInstall } from "../storedData";
import { expectInvariants, expectNoStrayFiles } from "./invariants";

const CONTENT_REASONS = [
  "notBackup",
  "incomplete",
  "damaged",
  "newerVersion",
  "invalidField",
  "impossibleDate",
  "duplicateId",
  "missingList",
  "missingTask",
];

const validText = JSON.stringify(JSON.parse(readFixture("backup-v1.json")));
const validBytes = Buffer.from(validText);
const presentData = { tasks: [buildTask()], receipts: [buildReceipt({ photoPath: "photos/present.jpg" })] };

/** Returns the path of every value in `node`. */
function listPaths(node) {
  return Object.entries(typeof node === "object" ? node : {}).flatMap(([key, value]) => [
    [key],
    ...listPaths(value).map((path) => [key, ...path]),
  ]);
}

function replaceValue(path, value) {
  const file = JSON.parse(validText);
  path.slice(0, -1).reduce((node, key) => node[key], file)[path.at(-1)] = value;
  return Buffer.from(JSON.stringify(file));
}

const offsetArbitrary = fc.noBias(fc.nat(validBytes.length - 1));
const valueArbitrary = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.constantFrom(
    undefined,
    "",
    0,
    -1,
    2,
    1e21,
    "2027-02-30",
    "0001-01-01",
    "9999-12-31",
    "0001-01-01T00:00",
    "9999-12-31T23:59",
    "9999-12-31T23:59:59.999Z",
  ),
);

/** Resolves to the refusal, if any, once it has checked that the restore was complete or changed nothing. */
async function expectAllOrNothing(bytes) {
  const services = await createInstall({ data: presentData });
  services.photoStorage.files.set("photos/present.jpg", encodePhoto("present photo"));
  services.files.chunkSizeBytes = 997;
  const app = await launchStore(services);
  const oldData = inlinePhotos(app.store.getState().data, services);

  const error = await restoreFile(app.store, services, bytes);
  await flushPromises();

  const data = inlinePhotos(app.store.getState().data, services);
  if (error) {
    expect(CONTENT_REASONS).toContain(error.reason);
    expect(data).toEqual(oldData);
  } else {
    const file = JSON.parse(bytes.toString());
    const listIds = (collections) =>
      BACKUP_COLLECTION_NAMES.map((name) => (collections[name] ?? []).map(({ id }) => id).sort());
    expect(listIds(data)).toEqual(listIds(file));
    expect(app.store.getState().reminders.scheduler.hasFailed).toBe(false);
  }
  await expectInvariants(app);
  expectNoStrayFiles(app);
  return error;
}

test("a backup that is cut off anywhere is refused as incomplete", async () => {
  await fc.assert(
    fc.asyncProperty(offsetArbitrary, async (length) => {
      expect(await expectAllOrNothing(validBytes.subarray(0, length))).toMatchObject({
        reason: "incomplete",
      });
    }),
    { numRuns: 60 },
  );
});

test("a backup with changed, inserted or lost bytes restores whole or changes nothing", async () => {
  await fc.assert(
    fc.asyncProperty(
      offsetArbitrary,
      fc.nat(3),
      fc.uint8Array({ maxLength: 2, max: 160 }),
      async (offset, lostCount, insertion) => {
        await expectAllOrNothing(
          Buffer.concat([validBytes.subarray(0, offset), insertion, validBytes.subarray(offset + lostCount)]),
        );
      },
    ),
  );
});

test("a backup with any one value replaced restores whole or changes nothing", async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.noBias(fc.constantFrom(...listPaths(JSON.parse(validText)))),
      valueArbitrary,
      async (path, value) => {
        await expectAllOrNothing(replaceValue(path, value));
      },
    ),
    { numRuns: 150 },
  );
});

test("a daily task whose snooze ends in the year 9999 restores", async () => {
  const task = buildTask({ repeat: "daily", remindAgain: true, snoozedUntil: "9999-12-31T11:10:00.000Z" });

  expect(await expectAllOrNothing(Buffer.from(buildBackupText({ tasks: [task] })))).toBeUndefined();
});
