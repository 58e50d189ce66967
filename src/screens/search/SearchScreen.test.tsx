import { screen } from "@testing-library/react-native";

import { buildDocument, buildItem, buildList, buildReceipt, buildTask } from "../../../test/builders";
import { buildDataWithDeletions } from "../../../test/deletedData";
import { advanceTimers, listHeadings, pressButton, renderApp, typeText } from "../../../test/renderApp";

const LIST = buildList({ name: "Car wash" });
const RECORDS = {
  tasks: [buildTask({ title: "Garage", notes: "Bring the car keys" }), buildTask({ title: "Dentist" })],
  lists: [LIST],
  items: [buildItem({ listId: LIST.id, name: "Carrots" })],
  receipts: [buildReceipt({ shop: "Café Carré" })],
  documents: [buildDocument({ title: "Car insurance", number: "AB 1234 7730" })],
};

async function typeQuery(query) {
  await typeText("Search everything", query);
  await advanceTimers(200);
}

async function openSearch(data, query) {
  const services = await renderApp({ data });
  await pressButton("Search");
  await typeQuery(query);
  return services;
}

test("groups the matches of every module, with the document number masked", async () => {
  await openSearch(RECORDS, " CAR ");

  expect(listHeadings()).toEqual(["Tasks", "Shopping", "Receipts", "Documents"]);
  for (const name of [/^Garage,/, /^Car wash,/, /^Carrots,/, /^Café Carré,/, /^Car insurance,/]) {
    expect(screen.getByRole("button", { name })).toBeOnTheScreen();
  }
  expect(screen.getByText("•••• 7730")).toBeOnTheScreen();
  expect(screen.queryByText(/Dentist|1234/)).toBeNull();
});

test("finds a document by its number, typed without spaces", async () => {
  await openSearch(RECORDS, "ab1234");

  expect(screen.getByText("Car insurance")).toBeOnTheScreen();
});

test("typing does not wait for the results", async () => {
  await openSearch(RECORDS, "");

  await typeText("Search everything", "garage");

  expect(screen.getByLabelText("Search everything")).toHaveDisplayValue("garage");
  expect(listHeadings()).toEqual(["What are you looking for?"]);
});

test("an item opens its list", async () => {
  await openSearch(RECORDS, "carrots");

  await pressButton("Carrots, ×1, Car wash");

  expect(screen.getByRole("checkbox", { name: "Carrots, ×1" })).toBeOnTheScreen();
});

test("a deleted record is not found", async () => {
  await openSearch(buildDataWithDeletions(RECORDS, [["receipts", RECORDS.receipts]]), "cafe");

  expect(listHeadings()).toEqual(["Nothing found"]);
});

test("Student mode finds no documents", async () => {
  await openSearch({ ...RECORDS, settings: { mode: "student" } }, "car");

  expect(listHeadings()).toEqual(["Tasks", "Shopping", "Receipts"]);
});

test("Simple mode has no search", async () => {
  await renderApp({ data: { settings: { mode: "simple" } } });

  expect(screen.queryByRole("button", { name: "Search" })).toBeNull();
});

test("locked documents are found only after the unlock", async () => {
  const { deviceLock } = await openSearch({ ...RECORDS, settings: { lockDocuments: true } }, "insurance");
  expect(screen.getByText("Nothing found outside your documents.")).toBeOnTheScreen();
  expect(screen.queryByText("Car insurance")).toBeNull();

  deviceLock.queueResult("succeeded");
  await pressButton(/^Unlock/);

  expect(screen.getByText("Car insurance")).toBeOnTheScreen();
});

describe("with thousands of matching receipts", () => {
  const receipts = Array.from({ length: 2000 }, () => buildReceipt({ shop: "Car park" }));

  test("the matching document is still in view", async () => {
    await openSearch({ receipts, documents: RECORDS.documents }, "car");

    expect(screen.getAllByText("Car park")).toHaveLength(5);
    expect(screen.getByText("Car insurance")).toBeOnTheScreen();
  });

  test("showing them all mounts about a screenful", async () => {
    await openSearch({ receipts }, "car");

    await pressButton("Show all 2,000, Receipts");

    const rowCount = screen.getAllByText("Car park").length;
    expect(rowCount).toBeGreaterThan(5);
    expect(rowCount).toBeLessThan(30);
  });
});
