import fc from "fast-check";

import { buildData, buildReceipt, buildTask } from "../../../test/builders";
import { RECEIPT_CATEGORIES } from "../receipts/receipt";
import { getBudgetStatus } from "./budget";
import { summarizeMonth } from "./monthSummary";
import { sumRecurringBills } from "./recurringBills";

function buildEuros(amountMinor) {
  return { amountMinor, currency: "EUR" };
}

function summarizeReceipts(receipts, month = "2027-03") {
  return summarizeMonth(buildData({ receipts }).receipts, month, "2027-03", "EUR");
}

describe("summarizeMonth", () => {
  test("lists the default currency first", () => {
    const receipts = ["USD", "EUR", "CHF"].map((currency) => buildReceipt({ currency, date: "2027-03-01" }));

    expect(summarizeReceipts(receipts).map(({ total }) => total.currency)).toEqual(["EUR", "CHF", "USD"]);
  });

  test("lists the largest category first", () => {
    const [summary] = summarizeReceipts([
      buildReceipt({ date: "2027-03-01", category: "food", amountMinor: 100 }),
      buildReceipt({ date: "2027-03-31", category: "health", amountMinor: 300 }),
    ]);

    expect(summary.categories).toEqual([
      { category: "health", total: buildEuros(300) },
      { category: "food", total: buildEuros(100) },
    ]);
  });

  test("compares January with December in the same currency", () => {
    const receipts = [
      buildReceipt({ date: "2027-01-01" }),
      buildReceipt({ date: "2026-12-31", amountMinor: 700 }),
      buildReceipt({ date: "2026-12-31", currency: "USD" }),
    ];

    expect(summarizeReceipts(receipts, "2027-01")[0].previousMonth).toEqual({
      month: "2026-12",
      total: buildEuros(700),
    });
  });

  test.each([
    ["2027-03", "2026-10", "2027-03"],
    ["2026-10", "2026-10", "2027-03"],
    ["2026-09", "2026-04", "2026-09"],
    ["2027-04", "2027-04", "2027-09"],
  ])("in March 2027, the chart of %s runs from %s to %s", (month, firstMonth, lastMonth) => {
    const [{ chartMonths }] = summarizeReceipts([buildReceipt({ date: `${month}-01` })], month);

    expect([chartMonths[0].month, chartMonths[5].month]).toEqual([firstMonth, lastMonth]);
  });

  test("counts each receipt of the month once, in its own currency", () => {
    const receiptArbitrary = fc.record({
      amountMinor: fc.nat(),
      currency: fc.constantFrom("EUR", "JPY"),
      category: fc.constantFrom(...RECEIPT_CATEGORIES),
      date: fc.constantFrom("2027-02-28", "2027-03-01", "2027-03-31", "2027-04-01"),
    });
    const sumAmounts = (amounts) => amounts.reduce((sum, { amountMinor }) => sum + amountMinor, 0);
    fc.assert(
      fc.property(fc.array(receiptArbitrary), (fields) => {
        for (const { total, categories } of summarizeReceipts(fields.map(buildReceipt))) {
          const expected = sumAmounts(
            fields.filter(({ date, currency }) => date.startsWith("2027-03") && currency === total.currency),
          );
          expect(total.amountMinor).toBe(expected);
          expect(sumAmounts(categories.map((category) => category.total))).toBe(expected);
        }
      }),
    );
  });
});

describe("getBudgetStatus", () => {
  test.each([
    [400, false, 600],
    [1000, false, 0],
    [1001, true, 1],
  ])(
    "spending %d of 1000 gives isExceeded %s and a difference of %d",
    (amountMinor, isExceeded, difference) => {
      expect(getBudgetStatus(buildEuros(1000), [buildReceipt({ amountMinor })])).toMatchObject({
        isExceeded,
        difference: buildEuros(difference),
      });
    },
  );

  test("ignores other currencies", () => {
    expect(getBudgetStatus(buildEuros(1000), [buildReceipt({ currency: "USD" })]).spentFraction).toBe(0);
  });
});

describe("sumRecurringBills", () => {
  const sumBill = (fields) =>
    sumRecurringBills(
      [buildTask({ category: "bill", cost: buildEuros(1200), ...fields })],
      "2027-01-13",
      "EUR",
    );

  test.each([
    [{ repeat: "monthly" }, 1200],
    [{ repeat: "monthly", repeatInterval: 3 }, 400],
    [{ repeat: "yearly" }, 100],
    [{ repeat: "weekly" }, 5200],
    [{ repeat: "weekly", repeatWeekdays: [1, 4] }, 10400],
    [{ repeat: "daily", repeatInterval: 7 }, 5214],
  ])("12.00 with the rule %j is %d minor units a month", (fields, expected) => {
    expect(sumBill(fields)).toEqual([{ monthlyCost: buildEuros(expected), billCount: 1 }]);
  });

  test.each([
    { repeat: "none" },
    { repeat: "monthly", category: "home" },
    { repeat: "monthly", cost: undefined },
    { repeat: "monthly", status: "done" },
    { repeat: "monthly", repeatUntil: "2027-01-12" },
  ])("leaves out a bill with %j", (fields) => {
    expect(sumBill(fields)).toEqual([]);
  });
});
