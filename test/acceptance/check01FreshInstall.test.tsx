import { screen } from "@testing-library/react-native";

import { COLLECTION_NAMES } from "../../src/domain/collections";
import { pressButton, renderApp } from "../renderApp";
import { readStoredData } from "../storedData";

test("after first run, every Home card shows its empty prompt and nothing is stored but the settings", async () => {
  const services = await renderApp({ data: "none" });

  await pressButton("Continue");
  await pressButton("Continue");
  await pressButton("Get started");

  for (const name of ["Add your first task", "Start a shopping list", "Add a receipt", "Add a document"]) {
    expect(screen.getByRole("button", { name })).toBeOnTheScreen();
  }
  const data = await readStoredData(services);
  expect(COLLECTION_NAMES.flatMap((name) => data[name])).toEqual([]);
});
