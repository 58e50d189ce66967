import { buildData, buildReceipt } from "../../../test/builders";
import * as text from "../text";
import { filterReceipts } from "./receiptFilter";
import { groupByMonth } from "./receiptMonths";

const TODAY = "2027-03-09";
const { receipts } = buildData({
  receipts: [
    buildReceipt({ shop: "Małpka Łódź", date: "2027-03-01", currency: "PLN" }),
    buildReceipt({ shop: "Straßencafé", date: "2027-02-28", note: "Lunch (team)" }),
    buildReceipt({ shop: "Radio", date: "2027-02-01", category: "electronics", warrantyUntil: TODAY }),
    buildReceipt({ shop: "Phone", date: "2026-02-10", category: "electronics", warrantyUntil: "2027-03-08" }),
  ],
});

function findShops(filter, query = "") {
  return filterReceipts(receipts, filter, query, TODAY).map((receipt) => receipt.shop);
}

test.each([
  ["malpka lodz", ["Małpka Łódź"]],
  ["STRASSENCAFE", ["Straßencafé"]],
  ["  lunch ", ["Straßencafé"]],
  ["(team", ["Straßencafé"]],
  [".*", []],
  ["cafe lunch", []],
])("the query %j finds %j", (query, expected) => {
  expect(findShops({}, query)).toEqual(expected);
});

test.each([
  [{ category: "electronics" }, ["Radio", "Phone"]],
  [{ month: "2027-02" }, ["Straßencafé", "Radio"]],
  [{ currency: "PLN" }, ["Małpka Łódź"]],
  [{ hasActiveWarranty: true }, ["Radio"]],
  [{ category: "food", month: "2027-02", currency: "EUR" }, ["Straßencafé"]],
  [{ month: "2027-01" }, []],
])("the filter %j keeps %j", (filter, expected) => {
  expect(findShops(filter)).toEqual(expected);
});

test("a second search normalises the query and no receipt", () => {
  findShops({}, "r");
  const normalizeSpy = jest.spyOn(text, "normalizeForSearch");

  findShops({}, "ra");

  expect(normalizeSpy.mock.calls).toEqual([["ra"]]);
});

test("receipts are grouped by month, newest first", () => {
  expect(groupByMonth(receipts).map((group) => [group.month, group.receipts.length])).toEqual([
    ["2027-03", 1],
    ["2027-02", 2],
    ["2026-02", 1],
  ]);
});
