import fc from "fast-check";

import { createNumberFormats } from "../../i18n/numberFormats";
import { LANGUAGES } from "../settings";
import { collapseWhitespace } from "../text";
import { parseItemText } from "./itemText";
import { formatSharedText } from "./sharedText";

function getNames(text) {
  return parseItemText(text, "en").items.map((item) => item.name);
}

describe("a typed item", () => {
  test.each([
    ["en", "2 l milk", "Milk", 2, "l"],
    ["en", "milk 2l", "Milk", 2, "l"],
    ["en", "  Milk   2 Litres ", "Milk", 2, "l"],
    ["en", "eggs x6", "Eggs", 6, undefined],
    ["en", "eggs × 6", "Eggs", 6, undefined],
    ["en", "eggs 6x", "Eggs", 6, undefined],
    ["en", "6 x eggs", "Eggs", 6, undefined],
    ["en", "6 eggs", "Eggs", 6, undefined],
    ["en", "Milk ×500 ml", "Milk", 500, "ml"],
    ["en", "3 tins of tomatoes", "Tomatoes", 3, "tins"],
    ["en", "2 l 2% milk", "2% milk", 2, "l"],
    ["en", "7up x6", "7up", 6, undefined],
    ["en", "Omega 3 500 g", "Omega 3", 500, "g"],
    ["en", "2 x 500 g pasta", "500 g pasta", 2, undefined],
    ["en", "1 1/2 kg flour", "Flour", 1.5, "kg"],
    ["en", "2 iPhone cables", "iPhone cables", 2, undefined],
    ["de", "0,5 kg Kartoffeln", "Kartoffeln", 0.5, "kg"],
    ["de", "½ Pfund Butter", "Butter", 0.5, "Pfund"],
    ["de", "Joghurt 4 Stk.", "Joghurt", 4, "Stk."],
    ["fr", "1 500 g de farine", "Farine", 1500, "g"],
    ["fr", "1 bouteille d’huile", "Huile", 1, "bouteille"],
    ["es", "2 latas de atún", "Atún", 2, "latas"],
    ["it", "2 etti di prosciutto", "Prosciutto", 2, "etti"],
    ["nl", "2 pakken melk", "Melk", 2, "pakken"],
    ["pl", "20 dag sera", "Sera", 20, "dag"],
    ["pl", "jajka 10 szt", "Jajka", 10, "szt"],
  ])("in %s, %j is %j ×%d %s", (language, text, name, quantity, unit) => {
    expect(parseItemText(text, language).items).toEqual([{ name, quantity, unit, checked: false }]);
  });

  test.each([
    "7up",
    "2% milk",
    "2 % milk",
    "00 flour",
    "Omega 3",
    "Xbox 360",
    "Twix 2",
    "2x4 timber",
    "Timber 2x4",
    "Salt, pepper",
    "Note: rye [sliced]",
  ])("%j is only a name", (text) => {
    expect(parseItemText(text, "en").items).toEqual([{ name: text, checked: false }]);
  });

  test.each([
    ["0 kg Mehl", "zero"],
    ["-1 kg Mehl", "zero"],
    ["Eier x-1", "zero"],
    ["0,1234 kg Safran", "tooManyDecimals"],
    ["1.500 g Mehl", "ambiguous"],
    ["M".repeat(81), "tooLong"],
  ])("in German, %j is rejected as %s", (text, kind) => {
    expect(parseItemText(text, "de")).toMatchObject({
      items: [],
      rejectedLines: [{ text, error: { kind } }],
    });
  });
});

describe("pasted lines", () => {
  test("each line is an item, whatever ends it", () => {
    expect(getNames("Milk\r\nBread\n\n  \nEggs\rRice\u2028Tea\n")).toEqual([
      "Milk",
      "Bread",
      "Eggs",
      "Rice",
      "Tea",
    ]);
  });

  test("bullets and numbering are not part of the name", () => {
    expect(getNames("- Milk\n• 2 kg apples\n* Eggs\n4. Rice\n5) Tea\n-")).toEqual([
      "Milk",
      "Apples",
      "Eggs",
      "Rice",
      "Tea",
    ]);
  });

  test("a checklist keeps its checked state", () => {
    const { items } = parseItemText("- [x] Milk\n- [ ] Bread\n✅ Eggs\n☐ Rice", "en");

    expect(items.map((item) => item.checked)).toEqual([true, false, true, false]);
  });
});

describe("shared text", () => {
  test("lists every item with its state and quantity", () => {
    const items = [
      { name: "Milk", quantity: 2, unit: "l", checked: false },
      { name: "Bread", quantity: 1, checked: true },
    ];

    expect(formatSharedText("Weekend shop", items, String)).toBe("Weekend shop: [ ] Milk ×2 l, [x] Bread ×1");
  });

  test("pastes back with the prefix that a messenger adds when it is copied", () => {
    expect(getNames("[09/03, 09:41] Anna: Weekend shop: [ ] Milk ×2 l, [x] Bread ×1")).toEqual([
      "Milk",
      "Bread",
    ]);
  });

  test("pastes back unchanged, from any language into any other", () => {
    const syntax = fc.constantFrom(
      ", ",
      ": ",
      "[ ] ",
      "[x] ",
      "[",
      "]",
      " ×2",
      "×",
      " x6",
      "2 l ",
      "- ",
      "1,5",
      " ",
      "ż",
    );
    const buildText = (maxLength) =>
      fc
        .array(fc.oneof(syntax, syntax, fc.string({ maxLength: 3 })), { minLength: 1, maxLength })
        .map((parts) => collapseWhitespace(parts.join("")))
        .filter((text) => text !== "");
    const item = fc.record({
      name: buildText(8),
      quantity: fc
        .oneof(fc.integer({ min: 1, max: 9999 }), fc.integer({ min: 1, max: 999_999_000 }))
        .map((value) => value / 1000),
      unit: fc.option(buildText(4), { nil: undefined }),
      checked: fc.boolean(),
    });
    const language = fc.constantFrom(...LANGUAGES);

    fc.assert(
      fc.property(
        buildText(6),
        fc.array(item, { minLength: 1, maxLength: 5 }),
        language,
        language,
        (listName, items, senderLanguage, receiverLanguage) => {
          const text = formatSharedText(listName, items, createNumberFormats(senderLanguage).formatQuantity);

          expect(parseItemText(text, receiverLanguage)).toEqual({ items, rejectedLines: [] });
        },
      ),
      { numRuns: 1000 },
    );
  });
});
