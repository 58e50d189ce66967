import { screen } from "@testing-library/react-native";

import { openTab, pressButton, pressControl, renderApp, submitText, typeText } from "../renderApp";
import { shareStartedBackup } from "../steps/backup";
import { readStoredData } from "../storedData";

const NETWORK_APIS = ["fetch", "XMLHttpRequest", "WebSocket", "EventSource"];

const callNetwork = jest.fn(() => {
  throw new Error("The network is unavailable");
});

// Jest gives each test file its own global object, so nothing has to be restored.
beforeAll(() => {
  for (const name of NETWORK_APIS) {
    Object.defineProperty(globalThis, name, { value: callNetwork, configurable: true, writable: true });
  }
});

test("every module works while each network API throws", async () => {
  const services = await renderApp();

  await pressButton("Add your first task");
  await typeText("What needs doing?", "Dentist");
  await pressButton("Save task");

  await pressButton("Add a receipt");
  services.photoPicker.queuePhoto();
  await pressButton("Take a photo");
  await typeText("Amount", "12.50");
  await typeText("Shop", "Pharmacy");
  await pressButton("Save receipt");

  await pressButton("Add a document");
  await pressControl("radio", "Passport");
  await pressButton("Save document");

  await pressButton("Start a shopping list");
  await submitText("Name of the list", "Weekend shop");
  await submitText("Add an item", "2 l milk");
  await pressButton("Share");
  await pressButton("Back");

  await openTab("Receipts");
  await pressButton("Spending");
  await pressButton("Back");

  await pressButton("Settings");
  await pressButton(/^Make a backup/);
  services.files.queueFile(await shareStartedBackup(services));
  await pressButton("Yes, it’s saved");
  await pressButton(/^Restore a backup/);
  await pressButton("Restore");

  expect(screen.getByText("Your backup is restored")).toBeOnTheScreen();
  expect(await readStoredData(services)).toMatchObject({
    tasks: [{ title: "Dentist" }],
    items: [{ name: "Milk", quantity: 2, unit: "l" }],
    receipts: [{ amountMinor: 1250, photoPath: expect.any(String) }],
    documents: [{ title: "Passport" }],
  });
  expect(callNetwork).not.toHaveBeenCalled();
});
