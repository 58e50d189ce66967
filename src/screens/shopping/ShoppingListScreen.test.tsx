import { screen } from "@testing-library/react-native";

import { buildItem, buildList } from "../../../test/builders";
import {
  advanceTimers,
  pressButton,
  pressControl,
  renderApp,
  submitText,
  typeText,
} from "../../../test/renderApp";
import { readStoredData } from "../../../test/storedData";
import * as quantityFormat from "./formatItemQuantity";

const ADD_BAR = "Add an item";
const MILK = { name: "Milk", quantity: 2, unit: "l" };
const CHECKED_BREAD = { name: "Bread", checked: true };

async function openList(items, settings = {}) {
  const list = buildList({ name: "Weekend shop" });
  const services = await renderApp({
    data: { settings, lists: [list], items: items.map((item) => buildItem({ listId: list.id, ...item })) },
  });
  await pressButton(/^Weekend shop, /);
  return services;
}

function getRowNames(filter = {}) {
  return screen
    .queryAllByRole("checkbox", filter)
    .map((row) => row.props.accessibilityLabel ?? row.props["aria-label"])
    .sort();
}

async function chooseFromMenu(name) {
  await pressButton("More");
  await pressButton(name);
}

test("an empty list shows no progress", async () => {
  await openList([]);

  expect(screen.queryByRole("progressbar")).toBeNull();
});

describe("the add bar", () => {
  test("adds to the same name and unit, unchecks a checked item, and keeps another unit apart", async () => {
    await openList([MILK, CHECKED_BREAD]);

    await submitText(ADD_BAR, " milk  ×1 l");
    await submitText(ADD_BAR, "bread");
    await submitText(ADD_BAR, "Milk ×500 ml");

    expect(getRowNames({ checked: false })).toEqual(["Bread, ×1", "Milk, ×3 l", "Milk, ×500 ml"]);
    expect(screen.getByText("0/3")).toBeOnTheScreen();
  });

  test("keeps a pasted line that cannot be added, and says why", async () => {
    await openList([]);

    await typeText(ADD_BAR, "Milk\n0 kg flour\neggs x6");

    expect(getRowNames()).toEqual(["Eggs, ×6", "Milk, ×1"]);
    expect(screen.getByLabelText(ADD_BAR)).toHaveDisplayValue("0 kg flour");
    expect(screen.getByText("This line isn’t on the list yet. Use a number above 0.")).toBeOnTheScreen();
  });

  test("gets its text back when the write fails", async () => {
    const { faults } = await openList([]);
    faults.failAt(1);

    await submitText(ADD_BAR, "2 l milk");

    expect(getRowNames()).toEqual([]);
    expect(screen.getByLabelText(ADD_BAR)).toHaveDisplayValue("2 l milk");
  });

  test("asks before its text is lost", async () => {
    await openList([]);
    await typeText(ADD_BAR, "Milk");

    await pressButton("Back");

    expect(screen.getByRole("heading", { name: "Leave without saving?" })).toBeOnTheScreen();
  });

  test("suggests a cleared item, and adds it with the quantity typed so far", async () => {
    await openList([]);
    await submitText(ADD_BAR, "Oat milk");
    await pressControl("checkbox", "Oat milk, ×1");
    await chooseFromMenu("Clear ticked items");

    await typeText(ADD_BAR, "2 l oa");
    await pressButton("Add Oat milk");

    expect(getRowNames()).toEqual(["Oat milk, ×2 l"]);
  });
});

describe("a toggle", () => {
  test("is stored at once", async () => {
    const services = await openList([MILK]);

    await pressControl("checkbox", "Milk, ×2 l");

    expect((await readStoredData(services)).items).toMatchObject([{ checked: true }]);
  });

  test("moves its item only after the user has paused", async () => {
    await openList([MILK, { name: "Eggs" }, { name: "Rice" }]);

    await pressControl("checkbox", "Milk, ×2 l");
    await advanceTimers(800);
    await pressControl("checkbox", "Eggs, ×1");
    await advanceTimers(800);
    expect(screen.queryByText("In the basket")).toBeNull();

    await advanceTimers(200);
    expect(screen.getByText("In the basket")).toBeOnTheScreen();
  });
});

describe("a list of 1,000 items", () => {
  const items = Array.from({ length: 1000 }, (_, index) => ({ name: `Item ${index}` }));

  test("mounts about a screenful of rows", async () => {
    await openList(items);

    expect(getRowNames().length).toBeLessThan(30);
  });

  test("re-renders only the toggled row", async () => {
    await openList(items);
    const formatSpy = jest.spyOn(quantityFormat, "formatItemQuantity");

    await pressControl("checkbox", "Item 3, ×1");

    expect(formatSpy.mock.calls.map(([, item]) => item.name)).toEqual(["Item 3"]);
    formatSpy.mockRestore();
  });
});

describe("the quantity field in German", () => {
  async function saveQuantity(text) {
    await openList([{ name: "Mehl", quantity: 2 }], { language: "de" });
    await pressButton("„Mehl“ bearbeiten");
    await typeText("Menge", text);
    await pressButton("Speichern");
  }

  test.each([
    ["0,5", "×0,5"],
    ["0.500", "×0,5"],
    ["", "×1"],
  ])("%j is shown as %s", async (text, expectedText) => {
    await saveQuantity(text);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test.each(["0", "-1"])("%j gets a message and stays in the field", async (text) => {
    await saveQuantity(text);

    expect(screen.getByText("Gib eine Zahl über 0 ein.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Menge")).toHaveDisplayValue(text);
  });
});

describe("the menus", () => {
  test("an item is deleted from its editor", async () => {
    await openList([MILK, CHECKED_BREAD]);

    await pressButton("Edit “Milk”");
    await pressButton("Delete");

    expect(getRowNames()).toEqual(["Bread, ×1"]);
  });

  test("clearing checked items obeys the confirmation setting, and can be undone", async () => {
    await openList([MILK, CHECKED_BREAD], { confirmDelete: true });

    await chooseFromMenu("Clear ticked items");
    await pressButton("Delete");
    expect(getRowNames()).toEqual(["Milk, ×2 l"]);

    await pressButton("Undo");
    expect(getRowNames()).toEqual(["Bread, ×1", "Milk, ×2 l"]);
  });

  test("Uncheck all leaves no checked item", async () => {
    await openList([MILK, CHECKED_BREAD]);

    await chooseFromMenu("Uncheck all");

    expect(getRowNames({ checked: false })).toEqual(["Bread, ×1", "Milk, ×2 l"]);
  });

  test("a list is renamed", async () => {
    await openList([]);

    await chooseFromMenu("Rename list");
    await submitText("Name of the list", " Market ");

    expect(screen.getByRole("heading", { name: "Market" })).toBeOnTheScreen();
  });

  test("deleting the list closes it, and Undo brings it back with its items", async () => {
    await openList([MILK, CHECKED_BREAD]);

    await chooseFromMenu("Delete list");
    await pressButton("Undo");

    expect(screen.getByRole("button", { name: "Weekend shop, 1 of 2 ticked" })).toBeOnTheScreen();
  });

  test("a share sheet that fails to open gets a message", async () => {
    const { sharing } = await openList([MILK]);
    sharing.isFailing = true;

    await chooseFromMenu("Share");

    expect(screen.getByText("Sharing didn’t open. Try again.")).toBeOnTheScreen();
  });
});
