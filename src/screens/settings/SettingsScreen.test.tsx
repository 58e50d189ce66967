import { screen } from "@testing-library/react-native";

import { buildDocument, buildReceipt, buildTask } from "../../../test/builders";
import { pressButton, pressControl, renderApp, typeText } from "../../../test/renderApp";
import { readStoredData } from "../../../test/storedData";

test("each appearance setting is stored as soon as it is pressed", async () => {
  const services = await renderApp();
  await pressButton("Settings");

  await pressControl("radio", "Dark");
  await pressControl("radio", "Lavender");
  await pressControl("radio", "Extra large");
  await pressControl("switch", "High contrast");

  expect((await readStoredData(services)).settings).toMatchObject({
    theme: "dark",
    colourTheme: 8,
    textScale: 1.6,
    highContrast: true,
  });
});

test("a new language applies at once", async () => {
  await renderApp();
  await pressButton("Settings");

  await pressButton("Language, English");
  await pressControl("radio", "Français");

  expect(screen.getByRole("heading", { name: "Réglages" })).toBeOnTheScreen();
});

test("changing the mode changes nothing else that is stored", async () => {
  const services = await renderApp({
    data: { tasks: [buildTask()], receipts: [buildReceipt()], documents: [buildDocument()] },
  });
  const { settings, backupStatus: _backupStatus, ...collections } = await readStoredData(services);
  await pressButton("Settings");

  await pressButton("Mode, Everyday");
  await pressControl("radio", /^Simple/);

  expect(await readStoredData(services)).toMatchObject({
    ...collections,
    settings: { ...settings, mode: "simple" },
  });
});

test("a setting that cannot be stored goes back and shows an error", async () => {
  const services = await renderApp();
  await pressButton("Settings");
  services.faults.failAt(1);

  await pressControl("switch", "Ask before deleting");

  expect(screen.getByRole("switch", { name: "Ask before deleting" })).not.toBeChecked();
  expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
});

test("a restored contact whose name exceeds the limit on typed input still saves", async () => {
  const settings = { emergencyName: "A".repeat(61), emergencyPhone: "112" };
  const services = await renderApp({ data: { settings } });
  await pressButton("Settings");
  await pressButton(/^Emergency contact/);

  await typeText("Phone number", "999");
  await pressButton("Save");

  expect((await readStoredData(services)).settings).toMatchObject({ ...settings, emergencyPhone: "999" });
});
