import { screen } from "@testing-library/react-native";

import { pressButton, renderApp } from "../renderApp";
import { enterExpiryDate, openDocument, openNewPassport } from "../steps/documents";

test("a document expires soon at 20 days with a 30-day lead, and is valid at 200 days", async () => {
  await renderApp({ now: "2027-01-13T12:00" });
  await openNewPassport();
  await enterExpiryDate("2/2/2027");
  expect(screen.getByRole("button", { name: "Reminder, 30 days before" })).toBeOnTheScreen();
  await pressButton("Save document");
  expect(screen.getByRole("button", { name: /^Passport,.* 20 days left, Expires soon$/ })).toBeOnTheScreen();

  await openDocument("Passport");
  await enterExpiryDate("1/8/2027");
  await pressButton("Save document");

  expect(screen.getByRole("button", { name: /^Passport,.* 200 days left, Valid$/ })).toBeOnTheScreen();
});
