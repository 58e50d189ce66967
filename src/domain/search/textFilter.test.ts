import { createTextFilter } from "./textFilter";

const RECORDS = [
  { name: "Małpka Łódź", note: "50% off (a.k.a. half)" },
  { name: "Straßencafé" },
  { name: "Bakery", note: "rye bread" },
];

test.each([
  ["malpka lodz", ["Małpka Łódź"]],
  [" STRASSENCAFE ", ["Straßencafé"]],
  ["rye", ["Bakery"]],
  ["(a.k", ["Małpka Łódź"]],
  [".*", []],
  ["bakery rye", []],
  ["undefined", []],
  ["  ", ["Małpka Łódź", "Straßencafé", "Bakery"]],
])("the query %j finds %j", (query, expectedNames) => {
  const filterRecords = createTextFilter((record) => [record.name, record.note]);

  expect(filterRecords(RECORDS, query).map((record) => record.name)).toEqual(expectedNames);
});

test("the texts of a record are read once, however many queries follow", () => {
  const getTexts = jest.fn((record) => [record.name]);
  const filterRecords = createTextFilter(getTexts);

  ["b", "ba", "bak"].forEach((query) => filterRecords(RECORDS, query));

  expect(getTexts).toHaveBeenCalledTimes(RECORDS.length);
});
