import { screen } from "@testing-library/react-native";

import { buildDocument, buildItem, buildList, buildReceipt, buildTask } from "../../../test/builders";
import { buildDataWithDeletions } from "../../../test/deletedData";
import { pressButton, renderApp, runDeviceEvent } from "../../../test/renderApp";
import { readStoredData } from "../../../test/storedData";

async function openRecentlyDeleted(data, deletions) {
  const services = await renderApp({ data: buildDataWithDeletions(data, deletions) });
  await pressButton("Settings");
  await pressButton("Recently deleted");
  return services;
}

test("in Simple mode a task comes back with its reminder", async () => {
  const task = buildTask({ title: "Dentist" });
  const { notifier } = await openRecentlyDeleted({ settings: { mode: "simple" }, tasks: [task] }, [
    ["tasks", [task]],
  ]);

  await pressButton(/^Dentist, Task\s29 days left$/);
  await pressButton("Bring back");

  expect(screen.getByText("“Dentist” is back")).toBeOnTheScreen();
  expect(await notifier.listScheduled()).toHaveLength(1);
});

test("cleared items are one row, which says that their deleted list returns too", async () => {
  const list = buildList({ name: "Market" });
  const items = ["Milk", "Eggs", "Rice"].map((name) => buildItem({ listId: list.id, name }));
  await openRecentlyDeleted({ lists: [list], items }, [
    ["items", items],
    ["lists", [list]],
  ]);

  await pressButton(/^Milk and 2 more/);

  expect(screen.getByText("The list “Market” was deleted too, and comes back as well.")).toBeOnTheScreen();
});

test.each([
  ["one record", [/^Corner market, Receipt · €10\.00/, "Delete for good"]],
  ["everything", ["Delete all"]],
])("the final delete of %s warns first, then removes the photo", async (_title, buttonNames) => {
  const receipt = buildReceipt({ photoPath: "photos/receipt.jpg" });
  const { photoStorage } = await openRecentlyDeleted({ receipts: [receipt] }, [["receipts", [receipt]]]);
  await photoStorage.writeBase64("photos/receipt.jpg", "/9j/AAAA");

  for (const name of buttonNames) {
    await pressButton(name);
  }
  expect(screen.getByText("This can’t be undone. Any photos are deleted too.")).toBeOnTheScreen();
  await pressButton("Delete for good");

  expect(screen.getByRole("heading", { name: "Nothing here" })).toBeOnTheScreen();
  expect(await photoStorage.listPaths()).toEqual([]);
});

describe("while documents are locked", () => {
  const document = buildDocument({ title: "Residence permit" });
  const openLocked = () =>
    openRecentlyDeleted({ settings: { lockDocuments: true }, documents: [document] }, [
      ["documents", [document]],
    ]);

  test("a deleted document shows nothing of itself, and a cancelled unlock opens nothing", async () => {
    await openLocked();

    await pressButton("Locked document, 29 days left");

    expect(screen.queryByText(/Residence permit/)).toBeNull();
    expect(screen.queryByRole("button", { name: "Bring back" })).toBeNull();
  });

  test("emptying needs the unlock", async () => {
    const services = await openLocked();

    await pressButton("Delete all");
    await pressButton("Delete for good");

    expect((await readStoredData(services)).deletedRecords).toHaveLength(1);
  });

  test("it comes back after the unlock", async () => {
    const services = await openLocked();
    services.deviceLock.queueResult("succeeded");

    await pressButton(/^Locked document/);
    await pressButton("Bring back");

    expect((await readStoredData(services)).documents).toEqual([document]);
  });

  test("its open dialog closes when the lock returns", async () => {
    const { deviceLock, lifecycle, clock } = await openLocked();
    deviceLock.queueResult("succeeded");
    await pressButton(/^Locked document/);

    await runDeviceEvent(() => lifecycle.emit("background"));
    clock.setLocalTime("2027-01-13T13:00");
    await runDeviceEvent(() => lifecycle.emit("active"));

    expect(screen.queryByText(/Residence permit/)).toBeNull();
  });
});
