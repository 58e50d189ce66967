import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { pressButton, renderApp, setLocalTime } from "../../../test/renderApp";

test("the greeting follows the time of day", async () => {
  const services = await renderApp({ now: "2027-01-13T11:59" });
  expect(screen.getByRole("heading", { name: "Good morning" })).toBeOnTheScreen();

  await setLocalTime(services, "2027-01-13T12:00");

  expect(screen.getByRole("heading", { name: "Good afternoon" })).toBeOnTheScreen();
});

test.each([
  ["student", ["Task", "Shopping list", "Receipt"]],
  ["everyday", ["Task", "Shopping list", "Receipt", "Document"]],
] as const)("the add button offers what %s mode has", async (mode, expectedLabels) => {
  await renderApp({ data: { settings: { mode } } });

  await pressButton("Add");

  const labels = screen.getAllByRole("button").map((button) => button.props.accessibilityLabel);
  expect(labels).toEqual(["Close", ...expectedLabels]);
});

test.each([
  ["student", ["Home", "Tasks", "Shopping", "Spending"]],
  ["everyday", ["Home", "Tasks", "Shopping", "Receipts", "Documents"]],
  ["simple", ["Home", "Tasks", "Shopping"]],
] as const)("%s mode has its tabs", async (mode, expectedLabels) => {
  await renderApp({ data: { settings: { mode } } });

  const role = Platform.OS === "ios" ? "button" : "tab";
  const tabs = screen
    .getAllByRole(role)
    .filter((control) => control.props.accessibilityState?.selected !== undefined);
  expect(tabs.map((tab) => tab.props.accessibilityLabel)).toEqual(expectedLabels);
});
