import { screen } from "@testing-library/react-native";

import { renderApp, setLocalTime } from "../../../test/renderApp";

test("the greeting follows the time of day", async () => {
  const services = await renderApp({ now: "2027-01-13T11:59" });
  expect(screen.getByRole("heading", { name: "Good morning" })).toBeOnTheScreen();

  await setLocalTime(services, "2027-01-13T12:00");

  expect(screen.getByRole("heading", { name: "Good afternoon" })).toBeOnTheScreen();
});
