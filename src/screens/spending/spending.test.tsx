import { screen } from "@testing-library/react-native";

import { buildReceipt, buildTask } from "../../../test/builders";
import {
  openTab,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
  setLocalTime,
  typeText,
} from "../../../test/renderApp";
import { readStoredData } from "../../../test/storedData";

const RECEIPTS = [
  buildReceipt({ shop: "Corner market", amountMinor: 3000, date: "2027-01-12" }),
  buildReceipt({ shop: "Cinema", amountMinor: 1200, date: "2027-01-05", category: "leisure" }),
  buildReceipt({ shop: "Pub", amountMinor: 900, date: "2027-01-04", currency: "GBP" }),
  buildReceipt({ shop: "Bakery", amountMinor: 5000, date: "2026-12-20" }),
];
const BUDGET = { amountMinor: 4000, currency: "EUR" };

async function openSpending({ settings = {}, tasks = [] } = {}) {
  const services = await renderApp({
    data: { receipts: RECEIPTS, tasks, settings: { mode: "student", ...settings } },
  });
  await openTab("Spending");
  return services;
}

test("Home shows this month's totals, and leads to Spending in Everyday mode", async () => {
  await renderApp({ data: { receipts: RECEIPTS } });

  await pressButton("Spending, €42.00, £9.00, 3 receipts");

  expect(screen.getByText("€8.00 less than December")).toBeOnTheScreen();
});

test("a category opens its receipts of that month and currency", async () => {
  await openSpending();

  await pressButton("Food, €30.00");

  expect(screen.getByText("Corner market")).toBeOnTheScreen();
  expect(screen.queryByText(/Cinema|Pub|Bakery/)).toBeNull();
});

test("a bar of the chart selects its month", async () => {
  await openSpending();

  await pressControl("radio", "December 2026, €50.00");

  expect(screen.getByRole("button", { name: "Food, €50.00" })).toBeOnTheScreen();
});

test("the month picker reaches a month with no receipts", async () => {
  await openSpending();

  await pressButton("January 2027, choose a month");
  await pressControl("radio", "June 2027");

  expect(screen.getByText("No receipts this month")).toBeOnTheScreen();
});

test("an open screen follows the clock into the next month", async () => {
  const services = await openSpending();

  await setLocalTime(services, "2027-02-01T00:00");

  expect(screen.getByText("February 2027")).toBeOnTheScreen();
});

test("recurring bills are added up per month and currency", async () => {
  await openSpending({
    tasks: [
      buildTask({ category: "bill", repeat: "monthly", cost: { amountMinor: 6400, currency: "EUR" } }),
      buildTask({
        category: "subscription",
        repeat: "yearly",
        cost: { amountMinor: 12000, currency: "EUR" },
      }),
      buildTask({ category: "subscription", repeat: "monthly", cost: { amountMinor: 499, currency: "USD" } }),
    ],
  });

  expect(screen.getByText("€74.00 a month")).toBeOnTheScreen();
  expect(screen.getByText("$4.99 a month")).toBeOnTheScreen();
});

describe("the monthly budget", () => {
  test("shows what is left on Spending, and on Home after a restart", async () => {
    const services = await openSpending();

    await pressButton("Set a monthly budget");
    await typeText("Amount", "100");
    await pressButton("Save");
    expect(screen.getByRole("button", { name: "Budget, €100.00, €58.00 left" })).toBeOnTheScreen();
    await restartApp(services);

    expect(screen.getByText("€58.00 left")).toBeOnTheScreen();
  });

  test("says by how much it is exceeded", async () => {
    await renderApp({ data: { receipts: RECEIPTS, settings: { monthlyBudget: BUDGET } } });

    expect(screen.getByText("€2.00 over budget")).toBeOnTheScreen();
  });

  test("must be above 0", async () => {
    await openSpending();

    await pressButton("Set a monthly budget");
    await typeText("Amount", "0");
    await pressButton("Save");

    expect(screen.getByText("Use a number above 0.")).toBeOnTheScreen();
  });

  test("can be removed", async () => {
    const services = await openSpending({ settings: { monthlyBudget: BUDGET } });

    await pressButton(/^Budget/);
    await pressButton("Remove the budget");

    expect(screen.getByRole("button", { name: "Set a monthly budget" })).toBeOnTheScreen();
    expect((await readStoredData(services)).settings.monthlyBudget).toBeUndefined();
  });
});
