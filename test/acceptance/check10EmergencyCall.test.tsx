import { screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";

import { pressButton, pressControl, renderApp, typeText } from "../renderApp";

function getDateFontSize() {
  return StyleSheet.flatten(screen.getByText(/^Wednesday,? 13 January$/).props.style).fontSize;
}

test("Simple mode shows larger text and a call button that opens the dialler", async () => {
  const services = await renderApp();
  const everydayFontSize = getDateFontSize();
  await pressButton("Settings");
  await pressButton("Mode, Everyday");
  await pressControl("radio", /^Simple/);
  await pressButton(/^Emergency contact/);
  await typeText("Name", "My neighbour");
  await typeText("Phone number", "+44 (0)20 7946-0018");
  await pressButton("Save");
  await pressButton("Back");

  await pressButton("Emergency call, My neighbour");

  expect(getDateFontSize()).toBeGreaterThan(everydayFontSize);
  expect(services.links.dialledNumbers).toEqual(["+442079460018"]);
});

test("with no number, the call button opens Settings at the emergency contact", async () => {
  await renderApp({ data: { settings: { mode: "simple" } } });

  await pressButton(/^Emergency call/);

  expect(screen.getByLabelText("Phone number")).toBeOnTheScreen();
});

test("a device with no dialler shows the number", async () => {
  const services = await renderApp({
    data: { settings: { mode: "simple", emergencyName: "My neighbour", emergencyPhone: "020 7946 0018" } },
  });
  services.links.hasDialler = false;

  await pressButton(/^Emergency call/);

  expect(screen.getByText("020 7946 0018")).toBeOnTheScreen();
});
