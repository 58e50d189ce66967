import { buildBackupText, encodePhoto } from "../../../test/backupFiles";
import {
  buildCompletion,
  buildData,
  buildDocument,
  buildItem,
  buildList,
  buildReceipt,
  buildTask,
} from "../../../test/builders";
import { createFakeServices } from "../../../test/fakes/createFakeServices";
import { MAX_PHOTO_BYTES, MAX_RECORD_COUNT } from "./backupFormat";
import { readBackup } from "./readBackup";

const PHOTO = encodePhoto("a receipt photo?>>?");
const task = buildTask({ title: "Zażółć 🙂" });
const receipt = buildReceipt({ photoPath: "photos/a.jpg" });
const validText = buildBackupText({ tasks: [task], receipts: [receipt], photos: { "photos/a.jpg": PHOTO } });

async function readText(contents, { services = createFakeServices(), options = {} } = {}) {
  services.files.queueFile(contents);
  return readBackup(services, await services.files.pickFile(), options);
}

async function readTask(overrides) {
  return (await readText(buildBackupText({ tasks: [{ ...task, ...overrides }] }))).contents.tasks[0];
}

function reverseKeys(text) {
  return JSON.stringify(Object.fromEntries(Object.entries(JSON.parse(text)).reverse()));
}

describe("the form of the file", () => {
  test.each([
    ["a byte-order mark", `\ufeff${validText}`],
    ["indentation and CRLF", JSON.stringify(JSON.parse(validText), null, "\t").replaceAll("\n", "\r\n")],
    ["the reverse key order", reverseKeys(validText)],
    ["escaped slashes", validText.replaceAll("/", "\\/")],
    [
      "unknown fields",
      validText.replaceAll('"id":', '"tags":[{"a":1}],"id":').replace("{", '{"app":{"tasks":[1]},'),
    ],
    [
      "null for an absent field",
      validText.replace('"title"', '"notes":null,"title"').replace("{", '{"completions":null,'),
    ],
  ])("%s makes no difference", async (_name, text) => {
    expect(await readText(text)).toEqual(await readText(validText));
  });

  test.each([
    ["dueAt", "2027-01-14T10:00:00", "2027-01-14T10:00"],
    ["dueAt", "2027-01-14 10:00:59.123", "2027-01-14T10:00"],
    ["dueAt", "2027-01-14T10:00:00-05:00", "2027-01-14T10:00"],
    ["repeatUntil", "2027-03-01T00:00:00", "2027-03-01"],
    ["repeatUntil", "", undefined],
    ["createdAt", "2027-01-01T08:00:05Z", "2027-01-01T08:00:05.000Z"],
    ["createdAt", "2027-01-01T08:00:05.123456-03:30", "2027-01-01T11:30:05.123Z"],
    ["createdAt", "2027-01-01T08:00", "2027-01-01T07:00:00.000Z"],
    ["status", " Open ", "open"],
    ["title", " Open ", " Open "],
    ["notificationId", "stale-1", task.id],
  ])("%s %j is read as %j", async (field, value, expected) => {
    expect((await readTask({ [field]: value }))[field]).toBe(expected);
  });

  test("an all-day task may have a date alone", async () => {
    expect((await readTask({ allDay: true, dueAt: "2027-01-14" })).dueAt).toBe("2027-01-14T00:00");
  });
});

describe("photos", () => {
  test.each(["../../Library/index.jpg", "/etc/photo.jpg", "__proto__"])(
    "the key %j is not used as a path",
    async (key) => {
      const services = createFakeServices();
      const text = buildBackupText({ receipts: [{ ...receipt, photoPath: key }], photos: { [key]: PHOTO } });

      const { photoPath } = (await readText(text, { services })).contents.receipts[0];

      expect(photoPath).toMatch(/^photos\/fa4e[\w-]+\.jpg$/);
      expect([...services.photoStorage.files]).toEqual([[photoPath, PHOTO]]);
    },
  );

  test.each([
    ["line breaks", PHOTO.replace(/.{8}/g, "$&\r\n")],
    ["a data URI", `data:image/jpeg;base64,${PHOTO}`],
    ["the URL alphabet without padding", Buffer.from(PHOTO, "base64").toString("base64url")],
  ])("base64 with %s gives the same bytes", async (_name, base64) => {
    const services = createFakeServices();

    await readText(buildBackupText({ receipts: [receipt], photos: { "photos/a.jpg": base64 } }), {
      services,
    });

    expect([...services.photoStorage.files.values()]).toEqual([PHOTO]);
  });

  test.each([
    ["absent", {}],
    ["empty", { "photos/a.jpg": "" }],
    ["not base64", { "photos/a.jpg": "<html>" }],
  ])("a record whose photo is %s restores without it, and is counted", async (_name, photos) => {
    const backup = await readText(buildBackupText({ receipts: [receipt], photos }));

    expect(backup.contents.receipts).toEqual([{ ...receipt, photoPath: undefined }]);
    expect(backup.missingPhotoCount).toBe(1);
  });

  test("a photo that no record refers to is not kept", async () => {
    const services = createFakeServices();

    await readText(buildBackupText({ photos: { "photos/a.jpg": PHOTO } }), { services });

    expect(services.photoStorage.files.size).toBe(0);
  });
});

describe("refusals", () => {
  const list = buildList();

  test.each([
    ["plain text", "Milk, bread", "notBackup"],
    ["an image", Uint8Array.of(0xff, 0xd8, 0xff, 0xe0), "notBackup"],
    ["a JSON array", "[1, 2]", "notBackup"],
    ["another app's JSON", '{"tasks":[{"text":"Milk"}]}', "notBackup"],
    ["another format", buildBackupText({ format: "other" }), "notBackup"],
    ["an empty file", "", "incomplete"],
    ["half a file", validText.slice(0, validText.length / 2), "incomplete"],
    ["a file without its last brace", validText.slice(0, -1), "incomplete"],
    ["a file without tasks", buildBackupText({ tasks: undefined }), "incomplete"],
    ["a file without settings", buildBackupText({ settings: undefined }), "incomplete"],
    ["text after the end", `${validText}{}`, "damaged"],
    ["a collection that is not an array", buildBackupText({ tasks: "none" }), "damaged"],
    ["a collection that occurs twice", validText.replace('"lists"', '"tasks":[],"lists"'), "damaged"],
    ["version 2", buildBackupText({ version: 2 }), "newerVersion"],
    [
      "version 2 after records of a new shape",
      reverseKeys(buildBackupText({ version: 2, tasks: [{}] })),
      "newerVersion",
    ],
  ])("%s is refused with its cause", async (_name, contents, reason) => {
    await expect(readText(contents)).rejects.toMatchObject({ reason });
  });

  test.each([
    [
      "impossibleDate",
      { receipts: [receipt, buildReceipt({ shop: "Kiosk", date: "2027-02-30" })] },
      { section: "receipts", index: 1, name: "Kiosk", field: "date" },
    ],
    ["impossibleDate", { tasks: [{ ...task, createdAt: "2027-02-30T08:00:00Z" }] }, { field: "createdAt" }],
    ["impossibleDate", { tasks: [{ ...task, dueAt: "2027-01-14T09:00:00Z" }] }, { field: "dueAt" }],
    ["invalidField", { receipts: [{ ...receipt, amountMinor: -1 }] }, { field: "amountMinor" }],
    ["invalidField", { documents: [null] }, { section: "documents", index: 0, field: "id" }],
    [
      "invalidField",
      { settings: { ...buildData().settings, language: "xx" } },
      { section: "settings", field: "language" },
    ],
    [
      "duplicateId",
      { lists: [list, { ...list, name: "Copy" }] },
      { section: "lists", index: 1, name: "Copy" },
    ],
    ["missingList", { items: [buildItem({ listId: "gone" })] }, { section: "items", index: 0, name: "Milk" }],
    [
      "missingTask",
      { completions: [buildCompletion({ taskId: "gone" })] },
      { section: "completions", index: 0 },
    ],
  ])("%s locates the record (%#)", async (reason, overrides, location) => {
    await expect(readText(buildBackupText(overrides))).rejects.toMatchObject({ reason, location });
  });

  test("invalid JSON inside a record locates the record", async () => {
    await expect(
      readText(validText.replace('"amountMinor":1000', '"amountMinor":NaN')),
    ).rejects.toMatchObject({
      reason: "damaged",
      location: { section: "receipts", index: 0 },
    });
  });

  test("a refusal after the photos leaves no photo and no open file", async () => {
    const services = createFakeServices();

    await expect(readText(validText.slice(0, -1), { services })).rejects.toThrow();

    expect(services.photoStorage.files.size).toBe(0);
    expect(services.files.openPickedFileCount).toBe(0);
  });

  test("a cancel after the last photo leaves no photo", async () => {
    const services = createFakeServices();
    const controller = new AbortController();
    const onProgress = () => services.photoStorage.files.size > 0 && controller.abort();

    const reading = readText(validText + " ".repeat(200), {
      services,
      options: { signal: controller.signal, onProgress },
    });

    await expect(reading).rejects.toMatchObject({ reason: "cancelled" });
    expect(services.photoStorage.files.size).toBe(0);
  });
});

describe("limits", () => {
  /** Resolves to the refusal, and to the fraction of the file that had been read before it. */
  async function readLargeText(text, services = createFakeServices()) {
    services.files.chunkSizeBytes = 256 * 1024;
    let readFraction = 0;
    const options = { onProgress: (fraction) => (readFraction = fraction) };
    const { reason } = await readText(text, { services, options }).catch((error) => error);
    return { reason, readFraction };
  }

  const buildPhotoBackup = (byteCount) =>
    buildBackupText({
      receipts: [receipt],
      photos: { "photos/a.jpg": Buffer.alloc(byteCount).toString("base64") },
    });
  const nestArrays = (depth) => JSON.parse("[".repeat(depth) + "]".repeat(depth));

  test("a file larger than the free space is refused unread", async () => {
    const services = createFakeServices();
    services.files.setAvailableBytes(validText.length - 1);

    expect(await readLargeText(validText, services)).toEqual({ reason: "notEnoughSpace", readFraction: 0 });
  });

  test.each([
    [MAX_PHOTO_BYTES, undefined],
    [MAX_PHOTO_BYTES + 3, "photoTooLarge"],
  ])("a photo of %d bytes gives %s", async (byteCount, expected) => {
    expect((await readLargeText(buildPhotoBackup(byteCount))).reason).toBe(expected);
  });

  test("a far larger photo is refused before its end", async () => {
    const { reason, readFraction } = await readLargeText(buildPhotoBackup(2 * MAX_PHOTO_BYTES));

    expect(reason).toBe("photoTooLarge");
    expect(readFraction).toBeLessThan(0.8);
  });

  test.each([
    ["99 kB", "a".repeat(99 * 1024), undefined],
    ["101 kB", "a".repeat(101 * 1024), "recordTooLarge"],
    ["102 kB in 34 thousand characters", "€".repeat(34 * 1024), "recordTooLarge"],
  ])("a note of %s", async (_name, note, expected) => {
    const text = buildBackupText({ documents: [buildDocument({ note })] });

    expect((await readLargeText(text)).reason).toBe(expected);
  });

  test("a record of a million values is refused before its end", async () => {
    const text = buildBackupText({ tasks: [{ ...task, unknown: Array(1_000_000).fill(0) }] });

    expect(await readLargeText(text)).toEqual({ reason: "recordTooLarge", readFraction: 0 });
  });

  test.each([
    [16, undefined],
    [17, "nestedTooDeeply"],
  ])("nesting depth %d gives %s", async (depth, expected) => {
    expect((await readLargeText(buildBackupText({ unknown: nestArrays(depth - 1) }))).reason).toBe(expected);
  });

  test("record 100,001 is refused before the rest of the file", async () => {
    const { createdAt } = buildList();
    const lists = Array.from({ length: MAX_RECORD_COUNT + 1 }, (_, index) => ({
      id: String(index),
      name: "A",
      sortOrder: 0,
      createdAt,
    }));

    const { reason, readFraction } = await readLargeText(buildBackupText({ lists }) + " ".repeat(10_000_000));

    expect(reason).toBe("tooManyRecords");
    expect(readFraction).toBeLessThan(0.5);
  });
});
