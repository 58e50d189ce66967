import { buildReceipt } from "../../../test/builders";
import { createShopIndex, findLatestReceipt, suggestShops } from "./shopSuggestions";

const index = createShopIndex([
  buildReceipt({ shop: "Café Marie", category: "leisure" }),
  buildReceipt({ shop: "Corner market" }),
  buildReceipt({ shop: "cafe marie", category: "food" }),
  buildReceipt({ shop: "Pharmacy" }),
  buildReceipt({ shop: "Cinema" }),
]);

test.each([
  ["", ["Café Marie", "Corner market", "Pharmacy"]],
  ["MAR", ["Café Marie", "Corner market"]],
  ["ci", ["Cinema"]],
  ["Cinema", []],
])("the text %j suggests %j", (text, expected) => {
  expect(suggestShops(index, text).map((receipt) => receipt.shop)).toEqual(expected);
});

test("a shop has the category of its latest receipt, however it is spelled", () => {
  expect(findLatestReceipt(index, " CAFE MARIE").category).toBe("leisure");
});
