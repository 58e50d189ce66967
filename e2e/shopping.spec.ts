import type { Page } from "@playwright/test";

import { buildData, buildItem, buildList } from "../test/builders";
import { expect, test } from "./support/fixtures";

function buildLongList(itemCount: number) {
  const list = buildList({ name: "Big shop" });
  const items = Array.from({ length: itemCount }, (_, index) =>
    buildItem({ listId: list.id, name: `Item ${index + 1}` }),
  );
  return buildData({ lists: [list], items });
}

function getItemRow(page: Page, name: string) {
  return page.getByRole("checkbox", { name: `${name}, ` });
}

function getAddBar(page: Page) {
  return page.getByRole("textbox", { name: "Add an item" });
}

test("from Home, a new list of three items takes 7 taps", async ({ page, app }) => {
  await app.open({ data: "empty" });
  const typeItem = (text: string) => async () => {
    await expect(getAddBar(page)).toBeFocused();
    await page.keyboard.type(`${text}\n`);
  };
  const taps = [
    () => page.getByRole("button", { name: "Add", exact: true }).click(),
    () => page.getByRole("button", { name: "Shopping list", exact: true }).click(),
    () => page.getByRole("textbox", { name: "Name of the list" }).fill("Market"),
    () => page.getByRole("button", { name: "Create list" }).click(),
    typeItem("2 l milk"),
    typeItem("eggs x6"),
    typeItem("7up"),
  ];

  for (const tap of taps) {
    await tap();
  }

  expect(taps).toHaveLength(7);
  await expect(page.getByRole("checkbox")).toContainText([/Milk×2 l/, /Eggs×6/, /7up×1/]);
});

test("a shared list pastes into another, and survives a restart", async ({ page, app }) => {
  await app.open();
  await page.getByRole("button", { name: "Weekend shop, 3 of 8 ticked" }).click();
  await page.getByRole("button", { name: "Share" }).click();
  const { lastSharedText } = await app.getDeviceState();
  await page.getByRole("button", { name: "Back" }).click();
  await page.getByRole("button", { name: "Hardware, 0 of 3 ticked" }).click();

  await getAddBar(page).fill(lastSharedText ?? "");
  await page.getByRole("button", { name: "Add", exact: true }).click();
  await expect(page.getByText("8 items added")).toBeVisible();
  await expect(page.getByRole("checkbox", { name: "Milk, ×2 l" })).toBeVisible();
  await app.restart();

  await expect(page.getByRole("button", { name: "Hardware, 3 of 11 ticked" })).toBeVisible();
});

test("three quick toggles far down a list hit their rows, and the list does not jump", async ({
  page,
  app,
}) => {
  await app.open({ data: buildLongList(60) });
  await page.getByRole("button", { name: /^Big shop/ }).click();
  await getItemRow(page, "Item 5").hover();
  await page.mouse.wheel(0, 2150);
  const rowAbove = getItemRow(page, "Item 44");
  await expect(getItemRow(page, "Item 47")).toBeInViewport();
  const boxBefore = await rowAbove.boundingBox();
  const boxes = await Promise.all(
    [45, 46, 47].map((number) => getItemRow(page, `Item ${number}`).boundingBox()),
  );

  // A stopped clock keeps the taps within the pause, however slow the machine is.
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 10_000);
  for (const box of boxes) {
    await page.mouse.click(box!.x + 100, box!.y + box!.height / 2);
    await page.clock.runFor(400);
  }
  await page.clock.resume();

  await expect(getItemRow(page, "Item 45")).not.toBeInViewport();
  expect(await rowAbove.boundingBox()).toEqual(boxBefore);
  await page.getByRole("button", { name: "Share" }).click();
  expect((await app.getDeviceState()).lastSharedText?.match(/\[x\] Item \d+/g)).toEqual([
    "[x] Item 45",
    "[x] Item 46",
    "[x] Item 47",
  ]);
});

test("an item added to a long list scrolls into view, and the add bar keeps the focus", async ({
  page,
  app,
}) => {
  await app.open({ data: buildLongList(1000) });
  await page.getByRole("button", { name: /^Big shop/ }).click();

  await getAddBar(page).pressSequentially("Saffron\n");

  await expect(getItemRow(page, "Saffron")).toBeInViewport();
  await expect(getAddBar(page)).toBeFocused();
});
