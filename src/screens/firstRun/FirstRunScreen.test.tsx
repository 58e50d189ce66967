import { screen } from "@testing-library/react-native";

import {
  advanceTimers,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
  typeText,
} from "../../../test/renderApp";
import { readStoredData } from "../../../test/storedData";

async function openContactStep() {
  const services = await renderApp({ data: "none" });
  await pressButton("Continue");
  await pressControl("radio", /^Simple/);
  await pressButton("Continue");
  await pressButton("Continue");
  return services;
}

test("the device's language and the region's currency are preselected", async () => {
  const services = await renderApp({
    data: "none",
    locale: { languageCodes: ["uk", "pl"], regionCode: "PL", currencyCode: "PLN" },
  });

  await pressButton("Dalej");
  await pressButton("Dalej");
  await pressButton("Zaczynamy");

  expect((await readStoredData(services)).settings).toMatchObject({
    language: "pl",
    currency: "PLN",
    mode: "everyday",
  });
});

test("a chosen language applies at once", async () => {
  await renderApp({ data: "none" });

  await pressControl("radio", "Deutsch");

  expect(screen.getByRole("heading", { name: "Willkommen bei Nidelo" })).toBeOnTheScreen();
});

test("a step moves the screen reader's focus to its question", async () => {
  const { screenReader } = await renderApp({ data: "none" });

  await pressButton("Continue");
  await advanceTimers(300);

  expect(screenReader.focusedViews).toMatchObject([{ props: { children: "What should we help you with?" } }]);
});

test("Simple mode stores the emergency contact", async () => {
  const services = await openContactStep();
  await typeText("Name", "My neighbour");
  await typeText("Phone number", "020 7946 0018");
  await pressButton("Get started");

  await restartApp(services);

  expect(screen.getByRole("button", { name: "Emergency call, My neighbour" })).toBeOnTheScreen();
});

test("a name with no number gets a message at the field", async () => {
  await openContactStep();
  await typeText("Name", "My neighbour");

  await pressButton("Get started");

  expect(screen.getByText("Add this person’s phone number.")).toBeOnTheScreen();
});

test("a failed first write shows an error and keeps what was typed", async () => {
  const services = await openContactStep();
  await typeText("Phone number", "112");
  services.faults.failAt(2);

  await pressButton("Get started");

  expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Phone number")).toHaveDisplayValue("112");
});
