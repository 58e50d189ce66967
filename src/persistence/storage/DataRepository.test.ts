import fc from "fast-check";

import { buildData, buildReceipt, buildTask } from "../../../test/builders";
import { createFakeServices } from "../../../test/fakes/createFakeServices";
import { readStoredData } from "../../../test/storedData";
import { putRecords, removeRecords } from "../../domain/appData";
import { DataRepository } from "./DataRepository";
import { getPageKey, getPageNumbers, INDEX_KEY } from "./storageFormat";

function buildTasks(taskCount: number) {
  return Array.from({ length: taskCount }, (_, index) => buildTask({ title: `Task ${index}` }));
}

async function storeData(data, platform: "ios" | "android" = "ios") {
  const services = createFakeServices({ platform });
  const repository = new DataRepository(services.storage);
  await repository.replace(data);
  return { services, repository, entries: services.storage.entries };
}

function editFirstPage(entries: Map<string, string>, editEntries: (pageEntries: unknown[]) => unknown[]) {
  entries.set(getPageKey(1), JSON.stringify(editEntries(JSON.parse(entries.get(getPageKey(1))!))));
}

describe("load", () => {
  test("reports an empty store as empty", async () => {
    expect(await new DataRepository(createFakeServices().storage).load()).toEqual({ status: "empty" });
  });

  test.each([
    [
      "a truncated index",
      "unreadable",
      (entries) => entries.set(INDEX_KEY, entries.get(INDEX_KEY).slice(0, 40)),
    ],
    ["a truncated page", "unreadable", (entries) => entries.set(getPageKey(1), '[{"id"')],
    ["a missing page", "unreadable", (entries) => entries.delete(getPageKey(1))],
    ["pages with no index", "missingIndex", (entries) => entries.delete(INDEX_KEY)],
    ["a later format", "newerVersion", (entries) => entries.set(INDEX_KEY, '{"formatVersion":2}')],
  ])("reports %s as %s and writes nothing", async (_name, status, damageEntries) => {
    const { services, entries } = await storeData(buildData({ tasks: buildTasks(2) }));
    damageEntries(entries);
    const damagedEntries = new Map(entries);

    expect(await new DataRepository(services.storage).load()).toEqual({ status });
    expect(entries).toEqual(damagedEntries);
  });

  test("reports a failed read as unreadable, not as empty", async () => {
    const services = createFakeServices();
    services.faults.failAt(1);

    expect(await new DataRepository(services.storage).load()).toEqual({ status: "unreadable" });
  });

  test("counts an invalid and a duplicate record, and returns the others", async () => {
    const tasks = buildTasks(2);
    const { services, entries } = await storeData(buildData({ tasks }));
    editFirstPage(entries, (pageEntries) => [
      ...pageEntries,
      { id: "x", dueAt: "2027-02-30T09:00" },
      pageEntries[0],
    ]);

    expect(await new DataRepository(services.storage).load()).toMatchObject({
      data: { tasks },
      invalidRecordCount: 2,
    });
  });
});

describe("commit", () => {
  test("keeps an invalid record as it is when its page is rewritten", async () => {
    const invalidRecord = { id: "x", title: 42, unknownField: [null] };
    const { services, entries } = await storeData(buildData({ tasks: buildTasks(2) }));
    editFirstPage(entries, (pageEntries) => [...pageEntries, invalidRecord]);
    const repository = new DataRepository(services.storage);
    const { data } = await repository.load();

    await repository.commit(removeRecords(data, "tasks", [data.tasks[0].id]));

    expect(JSON.parse(entries.get(getPageKey(2))!)).toEqual([data.tasks[1], invalidRecord]);
  });

  test("writes at most 64 kB for one change among 10,000 records", async () => {
    const data = buildData({ tasks: buildTasks(10_000) });
    const { services, repository } = await storeData(data);
    services.storage.bytesWritten = 0;

    await repository.commit(putRecords(data, "tasks", [{ ...data.tasks[5000], status: "done" }]));

    expect(services.storage.bytesWritten).toBeLessThanOrEqual(64_000);
  });

  test("does not accumulate small pages over many single additions", async () => {
    let data = buildData();
    const { repository, entries } = await storeData(data);

    for (const task of buildTasks(200)) {
      data = putRecords(data, "tasks", [task]);
      await repository.commit(data);
    }

    expect(getPageNumbers([...entries.keys()]).length).toBeLessThanOrEqual(6);
  });

  test("any sequence of commits, some of which fail, loads as the last one that succeeded", async () => {
    const stepArbitrary = fc.record({
      addedCount: fc.nat(40),
      noteLength: fc.nat(20_000),
      recordIndex: fc.nat(),
      isRemoval: fc.boolean(),
      failingOperation: fc.integer({ min: 1, max: 10 }),
    });
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom("ios", "android"),
        fc.array(stepArbitrary, { maxLength: 10 }),
        async (platform, steps) => {
          let committedData = buildData({ tasks: buildTasks(80), receipts: [buildReceipt()] });
          const { services, repository } = await storeData(committedData, platform);

          for (const { addedCount, noteLength, recordIndex, isRemoval, failingOperation } of steps) {
            const task = committedData.tasks[recordIndex % committedData.tasks.length];
            const editedData = isRemoval
              ? removeRecords(committedData, "tasks", [task.id])
              : putRecords(committedData, "tasks", [{ ...task, notes: "ż".repeat(noteLength) }]);
            const data = putRecords(editedData, "tasks", buildTasks(addedCount));
            services.faults.failAt(failingOperation);
            committedData = await repository.commit(data).then(
              () => data,
              () => committedData,
            );
            services.faults.reset();
          }

          expect(await readStoredData(services.restart())).toEqual(committedData);
        },
      ),
      { numRuns: 40 },
    );
  });
});
