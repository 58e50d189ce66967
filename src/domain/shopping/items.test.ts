import { buildData, buildItem, buildList } from "../../../test/builders";
import { suggestNames } from "./itemHistory";
import { addItemsToList, applyItemEdit } from "./items";
import { parseItemText } from "./itemText";

const LIST = buildList();
const ADDED_AT = "2027-01-13T11:00:00.000Z";

let inputCount = 0;

function buildListData(...items) {
  return buildData({ lists: [LIST], items: items.map((item) => buildItem({ listId: LIST.id, ...item })) });
}

function addText(data, text, addedAt = ADDED_AT) {
  const inputs = parseItemText(text, "en").items.map((input) => ({ ...input, id: `input-${inputCount++}` }));
  return addItemsToList(data, { listId: LIST.id, inputs, addedAt });
}

describe("adding an item", () => {
  test.each([
    ["sums decimals exactly", { quantity: 0.1, unit: "l" }, "0.2 l milk", [{ quantity: 0.3 }]],
    ["merges two spellings of a unit", { unit: "pack" }, "2 Packs milk", [{ quantity: 3, unit: "pack" }]],
    ["merges the lines of one paste", { name: "Tea" }, "milk\nMILK", [{ name: "Tea" }, { quantity: 2 }]],
    [
      "keeps names apart that differ in an accent",
      { name: "Pâte" },
      "Pâté",
      [{ quantity: 1 }, { quantity: 1 }],
    ],
    ["ignores the items of other lists", { listId: "other" }, "milk", [{ quantity: 1 }, { listId: LIST.id }]],
    [
      "unchecks and keeps the quantity",
      { quantity: 6, checked: true },
      "milk",
      [{ quantity: 6, checked: false }],
    ],
    [
      "unchecks with a typed quantity",
      { quantity: 6, checked: true },
      "2 milk",
      [{ quantity: 2, checked: false }],
    ],
    ["checks an item that a pasted list has checked", {}, "[x] Milk ×1", [{ quantity: 1, checked: true }]],
  ])("%s", (_title, existingItem, text, expectedItems) => {
    expect(addText(buildListData(existingItem), text).items).toMatchObject(expectedItems);
  });
});

describe("suggestions", () => {
  test("the most often added name comes first", () => {
    const { itemHistory } = addText(addText(buildListData(), "Rice\nButter"), "butter");

    expect(suggestNames(itemHistory, "", [])).toEqual(["Butter", "Rice"]);
  });

  test("a name that is on the list is left out", () => {
    const { itemHistory } = addText(buildListData(), "Rice\nButter");

    expect(suggestNames(itemHistory, "", [{ name: "BUTTER" }])).toEqual(["Rice"]);
  });

  test("a corrected name replaces the mistyped one", () => {
    const data = addText(buildListData(), "Buter");
    const fields = { name: "Butter", quantity: 1 };

    const { itemHistory } = applyItemEdit(data, {
      itemId: data.items[0].id,
      fields,
      historyEntryId: "entry",
      editedAt: ADDED_AT,
    });

    expect(suggestNames(itemHistory, "", [])).toEqual(["Butter"]);
  });

  test("a full history drops its oldest name for a new one", () => {
    const laterNames = Array.from({ length: 500 }, (_, index) => `Item-${index}`).join("\n");

    const { itemHistory } = addText(addText(buildListData(), "Rice"), laterNames, "2027-01-14T11:00:00.000Z");

    expect(itemHistory).toHaveLength(500);
    expect(suggestNames(itemHistory, "rice", [])).toEqual([]);
  });
});
