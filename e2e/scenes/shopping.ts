import { buildData, buildItem, buildList } from "../../test/builders";
import type { Scene, SceneContext } from "../support/scene";

const MODES = ["everyday", "simple"] as const;

const longList = buildList({ name: "Everything for Grandma’s ninetieth birthday in the garden" });
const longTextData = buildData({
  lists: [longList],
  items: [
    {
      name: "Unsweetened organic oat drink, the barista one in the grey carton",
      quantity: 12.75,
      unit: "litre cartons",
    },
    { name: "Candles", quantity: 90 },
  ].map((item) => buildItem({ ...item, listId: longList.id })),
});

const finishedList = buildList();
const finishedData = buildData({
  lists: [finishedList],
  items: ["Bread", "Butter"].map((name) => buildItem({ listId: finishedList.id, name, checked: true })),
});

function openTab({ page, t }: SceneContext) {
  return page.getByRole("tab", { name: t("common.modules.shopping") }).click();
}

async function openList(context: SceneContext) {
  await openTab(context);
  await context.page
    .getByRole("button", { name: /^(Weekend shop|Everything for)/ })
    .last()
    .click();
  await getAddBar(context).waitFor();
}

async function openNewListSheet(context: SceneContext) {
  await openTab(context);
  await context.page.getByRole("button", { name: context.t("shopping.newList") }).click();
}

function getAddBar({ page, t }: SceneContext) {
  return page.getByRole("textbox", { name: t("shopping.addBar.label") });
}

export const scenes: Scene[] = [
  { name: "lists", modes: MODES, open: openTab },
  { name: "no-lists", modes: MODES, data: "empty", open: openTab },
  { name: "new-list", modes: MODES, open: openNewListSheet },
  { name: "list", modes: MODES, open: openList },
  // In the German and Polish variants, this is Simple mode on the smallest screen.
  { name: "simple-list", modes: ["simple"], open: openList },
  { name: "no-items", modes: MODES, data: buildData({ lists: [buildList()] }), open: openList },
  { name: "all-ticked", data: finishedData, open: openList },
  { name: "long-texts", modes: MODES, data: longTextData, open: openList },
  {
    name: "rejected-lines",
    modes: MODES,
    async open(context) {
      await openList(context);
      await getAddBar(context).fill("Rice\n0 kg flour\n0,1234 kg saffron");
    },
  },
  {
    name: "menu",
    modes: MODES,
    async open(context) {
      await openList(context);
      await context.page.getByRole("button", { name: context.t("shopping.menu.open"), exact: true }).click();
    },
  },
  {
    name: "item-editor",
    modes: MODES,
    async open(context) {
      const { page, t } = context;
      await openList(context);
      await page.getByRole("button", { name: t("shopping.itemForm.openFor", { name: "Milk" }) }).click();
      await page.getByRole("textbox", { name: t("shopping.itemForm.quantity") }).fill("0");
      await page.getByRole("button", { name: t("common.save") }).click();
    },
  },
];
