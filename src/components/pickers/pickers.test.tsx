import { screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { buildTask } from "../../../test/builders";
import { pressButton, pressControl, renderApp } from "../../../test/renderApp";

async function openCalendar(date) {
  await renderApp({ data: { tasks: [buildTask({ title: "Dentist", dueAt: `${date}T10:00` })] } });
  await pressButton(/^Dentist/);
  await pressButton(/^Date,/);
}

test("a step announces the new month", async () => {
  await openCalendar("2027-01-14");

  await pressButton("Later");

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith("February 2027");
});

describe("from 31 December 9999, which people enter for no end", () => {
  test("the calendar stays in that month", async () => {
    await openCalendar("9999-12-31");

    await pressButton("Later");

    expect(screen.getByRole("radio", { name: "31 December 9999" })).toBeOnTheScreen();
  });

  test("the grids of years and months offer no later year", async () => {
    await openCalendar("9999-12-31");
    await pressButton(/choose a year$/);

    await pressButton("Later");
    expect(screen.queryByRole("radio", { name: "10000" })).toBeNull();

    await pressControl("radio", "9999");
    await pressButton("Later");
    expect(screen.getByRole("radio", { name: "December 9999" })).toBeOnTheScreen();
  });
});
