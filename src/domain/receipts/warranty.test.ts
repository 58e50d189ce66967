import { buildReceipt } from "../../../test/builders";
import { getWarrantyEnd, listEndingWarranties, moveWarrantyEnd } from "./warranty";

test("a year's warranty from 29 February ends on 28 February", () => {
  expect(getWarrantyEnd("2028-02-29", 1)).toBe("2029-02-28");
});

test.each([
  ["2029-03-06", "2029-03-01"],
  ["2027-09-06", "2027-09-06"],
  [undefined, undefined],
])("moving the purchase from 6 to 1 March turns the warranty end %s into %s", (warrantyUntil, expected) => {
  expect(moveWarrantyEnd({ date: "2027-03-06", warrantyUntil }, "2027-03-01")).toBe(expected);
});

test("a warranty is ending from 30 days before its last day through that day", () => {
  const receipts = ["2027-02-13", "2027-02-12", "2027-01-13", "2027-01-12"].map((warrantyUntil) =>
    buildReceipt({ warrantyUntil, remindBeforeWarrantyEnds: true }),
  );

  expect(listEndingWarranties(receipts, "2027-01-13").map((receipt) => receipt.warrantyUntil)).toEqual([
    "2027-01-13",
    "2027-02-12",
  ]);
});

test("a warranty without the reminder is not listed as ending", () => {
  expect(listEndingWarranties([buildReceipt({ warrantyUntil: "2027-01-20" })], "2027-01-13")).toEqual([]);
});
