import { buildList } from "../../../test/builders";
import { advanceTimers, pressButton, renderApp, typeText } from "../../../test/renderApp";

async function openListMenu() {
  const { screenReader } = await renderApp({ data: { lists: [buildList({ name: "Market" })] } });
  await pressButton(/^Market, /);
  await pressButton("More");
  return screenReader;
}

async function getFocusedTitles(screenReader) {
  await advanceTimers(300);
  return screenReader.focusedViews.map((view) => view.props.children);
}

test("a sheet moves the screen reader's focus to its title", async () => {
  const screenReader = await openListMenu();

  expect(await getFocusedTitles(screenReader)).toEqual(["Market"]);
});

test("a sheet that closes at once moves no focus", async () => {
  const screenReader = await openListMenu();

  await pressButton("Close");

  expect(await getFocusedTitles(screenReader)).toEqual([]);
});

test("the focus returns to a sheet when the dialog above it closes", async () => {
  const screenReader = await openListMenu();
  await pressButton("Rename list");
  await typeText("Name of the list", "Bakery");
  await pressButton("Close");
  await advanceTimers(300);

  await pressButton("Keep editing");

  expect(await getFocusedTitles(screenReader)).toEqual(["Leave without saving?", "Rename list"]);
});
