import { screen } from "@testing-library/react-native";

import { buildItem, buildList } from "../builders";
import { openTab, pressButton, pressControl, renderApp } from "../renderApp";

async function openListWithOneOfFourChecked() {
  const list = buildList({ name: "Weekend shop" });
  const items = [
    buildItem({ listId: list.id, name: "Milk", quantity: 2, unit: "l" }),
    buildItem({ listId: list.id, name: "Eggs", quantity: 6 }),
    buildItem({ listId: list.id, name: "Apples", quantity: 1.5, unit: "kg" }),
    buildItem({ listId: list.id, name: "Bread", checked: true }),
  ];
  const services = await renderApp({ data: { lists: [list], items } });
  await openTab("Shopping");
  await pressButton("Weekend shop, 1 of 4 ticked");
  return services;
}

test("ticking a second of four items shows 2/4", async () => {
  await openListWithOneOfFourChecked();

  await pressControl("checkbox", "Eggs, ×6");

  expect(screen.getByText("2/4")).toBeOnTheScreen();
  expect(screen.getByRole("progressbar", { name: "2 of 4 ticked" })).toHaveAccessibilityValue({ now: 50 });
});

test("the shared text has every item with its quantity", async () => {
  const { sharing } = await openListWithOneOfFourChecked();

  await pressButton("Share");

  expect(sharing.sharedTexts).toEqual([
    "Weekend shop: [ ] Milk ×2 l, [ ] Eggs ×6, [ ] Apples ×1.5 kg, [x] Bread ×1",
  ]);
});
