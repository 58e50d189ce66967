import { screen } from "@testing-library/react-native";

import { openTab, pressButton, pressControl, renderApp, typeText } from "../renderApp";

async function fillReceipt(shop, amount) {
  await pressButton("New receipt");
  await typeText("Amount", amount);
  await typeText("Shop", shop);
}

test("Spending shows euros and yen of one month as separate totals", async () => {
  await renderApp({ now: "2027-03-09T12:00", data: { settings: { mode: "student" } } });
  await openTab("Spending");

  await fillReceipt("Corner market", "10.00");
  await pressButton("Save receipt");
  await fillReceipt("Pharmacy", "5.50");
  await pressControl("radio", "Health");
  await pressButton("Save receipt");
  await fillReceipt("Ramen bar", "2,000");
  await pressButton("Currency, EUR");
  await typeText("Search name, code or symbol", "yen");
  await pressControl("radio", /^Japanese Yen/);
  await pressButton("Save receipt");

  expect(screen.getByText("March 2027")).toBeOnTheScreen();
  expect(screen.getByText("€15.50")).toBeOnTheScreen();
  // The total, and its only category.
  expect(screen.getAllByText("¥2,000")).toHaveLength(2);
});
