import { createFakeServices, type FakeServices } from "./createFakeServices";

const HOUR_MS = 3_600_000;
const PAYLOAD = { title: "Tablet", body: "", data: { taskId: "1" } };

async function scheduleHourly({ notifier, clock }: FakeServices, count: number) {
  await notifier.configure({ channelName: "Reminders", done: "Done", snooze: "Snooze" });
  const results = [];
  for (let hour = 1; hour <= count; hour++) {
    results.push(
      await notifier.schedule(`${hour}`, clock.getTimestamp() + hour * HOUR_MS, PAYLOAD, ["done"]),
    );
  }
  return results;
}

async function deliverOne(services: FakeServices) {
  await scheduleHourly(services, 1);
  services.clock.advanceBy(HOUR_MS);
  services.notifier.deliverDue();
}

function hasSettled(promise: Promise<unknown>) {
  const timeout = new Promise((resolve) => setImmediate(resolve, false));
  return Promise.race([Promise.allSettled([promise]).then(() => true), timeout]);
}

describe("notifier", () => {
  test("iOS silently keeps the earliest 64 requests", async () => {
    const services = createFakeServices({ platform: "ios" });

    expect(await scheduleHourly(services, 65)).not.toContain(null);
    expect(services.notifier.getPending().at(-1)?.id).toBe("64");
  });

  test("Android refuses the 501st alarm", async () => {
    const results = await scheduleHourly(createFakeServices({ platform: "android" }), 501);

    expect(results.slice(-2)).toEqual(["500", null]);
  });

  test.each([
    ["ios", []],
    ["android", ["1"]],
  ] as const)("after an action button, %s still shows %j", async (platform, expected) => {
    const services = createFakeServices({ platform });
    await deliverOne(services);

    services.notifier.respond("1", "done");

    expect(await services.notifier.listDelivered()).toEqual(expected);
  });

  test("a response with no subscriber reaches the next process", async () => {
    const services = createFakeServices();
    await deliverOne(services);
    services.notifier.respond("1", "done");
    const listener = jest.fn();

    services.restart().notifier.subscribeToResponses(listener);

    expect(listener).toHaveBeenCalledWith({ id: "1", action: "done", data: PAYLOAD.data });
  });

  test("after a force-stop a request is listed but does not fire", async () => {
    const services = createFakeServices({ platform: "android" });
    await scheduleHourly(services, 1);

    services.notifier.simulateForceStop();

    expect(await services.notifier.listScheduled()).toEqual(["1"]);
    expect(services.notifier.getPending()).toEqual([]);
  });
});

describe("storage", () => {
  test("one value above 2 MB fails the whole multiGet on Android", async () => {
    const { storage } = createFakeServices({ platform: "android" });
    await storage.setItem("large", "x".repeat(3_000_000));

    await expect(storage.multiGet(["small", "large"])).rejects.toThrow("Row too big");
  });

  test("a failed multiSet is half done", async () => {
    const { storage, faults } = createFakeServices({ platform: "android" });
    faults.failAt(1);

    await expect(storage.multiSet(Object.entries({ a: "1", b: "2" }))).rejects.toThrow("Injected fault");

    expect(await storage.getAllKeys()).toEqual(["a"]);
  });

  test("iOS serves the value of a failed write until a restart", async () => {
    const services = createFakeServices({ platform: "ios" });
    services.faults.failAt(1);

    await expect(services.storage.setItem("index", "new")).rejects.toThrow("Injected fault");

    expect(await services.storage.getItem("index")).toBe("new");
    expect(await services.restart().storage.getItem("index")).toBeNull();
  });
});

test("a stopped process leaves a partial file, and its calls never settle", async () => {
  const { photoStorage, notifier, faults } = createFakeServices();
  faults.stopAt(1);

  expect(await hasSettled(photoStorage.writeBase64("photos/a.jpg", "AAAABBBB"))).toBe(false);
  expect(await hasSettled(notifier.cancelAll())).toBe(false);
  expect(photoStorage.files.get("photos/a.jpg")).toBe("AAAA");
});

test("restart keeps the data and cuts the old process off", async () => {
  const oldServices = createFakeServices();
  await oldServices.storage.setItem("key", "saved");

  const newServices = oldServices.restart();
  void oldServices.storage.setItem("key", "late");

  expect(await newServices.storage.getItem("key")).toBe("saved");
});

test("a write beyond the free disk space rejects", async () => {
  const { files } = createFakeServices();
  files.setAvailableBytes(3);
  const file = await files.createExportFile("backup.json");

  await expect(file.write("four")).rejects.toThrow("No space left");
});
