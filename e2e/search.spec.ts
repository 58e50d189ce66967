import { buildData, buildItem, buildList } from "../test/builders";
import { expect, test } from "./support/fixtures";

test("a found item opens its long list at that item, and the search is kept", async ({ page, app }) => {
  const list = buildList({ name: "Big shop" });
  const items = Array.from({ length: 200 }, (_, index) =>
    buildItem({ listId: list.id, name: index === 150 ? "Crème fraîche" : `Item ${index}` }),
  );
  await app.open({ data: buildData({ lists: [list], items }) });

  await page.getByRole("button", { name: "Search", exact: true }).click();
  await expect(page.getByRole("searchbox")).toBeFocused();
  await page.keyboard.type("creme");
  await page.getByRole("button", { name: "Crème fraîche, ×1, Big shop" }).click();
  await expect(page.getByRole("checkbox", { name: "Crème fraîche" })).toBeInViewport();
  await page.getByRole("checkbox", { name: "Crème fraîche" }).click();
  await page.getByRole("button", { name: "Back" }).click();

  await expect(
    page.getByRole("button", { name: "Crème fraîche, ×1, Big shop · In the basket" }),
  ).toBeVisible();
});
