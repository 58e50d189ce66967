import { buildData, buildItem, buildList } from "../../test/builders";
import { EVERYDAY_AND_SIMPLE, type Scene, type SceneContext } from "../support/scene";
import { openTab } from "../support/sceneSteps";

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

function openShopping(context: SceneContext) {
  return openTab(context, "shopping");
}

async function openList(context: SceneContext) {
  await openShopping(context);
  await context.page
    .getByRole("button", { name: /^(Weekend shop|Everything for)/ })
    .last()
    .click();
  await getAddBar(context).waitFor();
}

async function openNewListSheet(context: SceneContext) {
  await openShopping(context);
  await context.page.getByRole("button", { name: context.t("shopping.newList") }).click();
}

function getAddBar({ page, t }: SceneContext) {
  return page.getByRole("textbox", { name: t("shopping.addBar.label") });
}

export const scenes: Scene[] = [
  { name: "lists", modes: EVERYDAY_AND_SIMPLE, open: openShopping },
  {
    name: "lists-long-and-empty",
    modes: EVERYDAY_AND_SIMPLE,
    data: buildData({
      lists: [longList, finishedList, buildList({ name: "Pharmacy" })],
      items: [...longTextData.items, ...finishedData.items],
    }),
    open: openShopping,
  },
  { name: "no-lists", modes: EVERYDAY_AND_SIMPLE, data: "empty", open: openShopping },
  { name: "new-list", modes: EVERYDAY_AND_SIMPLE, open: openNewListSheet },
  { name: "list", modes: EVERYDAY_AND_SIMPLE, open: openList },
  // In the German and Polish variants, this is Simple mode on the smallest screen.
  { name: "simple-list", modes: ["simple"], open: openList },
  { name: "no-items", modes: EVERYDAY_AND_SIMPLE, data: buildData({ lists: [buildList()] }), open: openList },
  { name: "all-checked", data: finishedData, open: openList },
  { name: "long-texts", modes: EVERYDAY_AND_SIMPLE, data: longTextData, open: openList },
  {
    name: "rejected-lines",
    modes: EVERYDAY_AND_SIMPLE,
    async open(context) {
      await openList(context);
      await getAddBar(context).fill("Rice\n0 kg flour\n0,1234 kg saffron");
    },
  },
  {
    name: "menu",
    modes: EVERYDAY_AND_SIMPLE,
    async open(context) {
      await openList(context);
      await context.page.getByRole("button", { name: context.t("shopping.menu.open"), exact: true }).click();
    },
  },
  {
    name: "item-editor",
    modes: EVERYDAY_AND_SIMPLE,
    async open(context) {
      const { page, t } = context;
      await openList(context);
      await page.getByRole("button", { name: t("shopping.itemForm.openFor", { name: "Milk" }) }).click();
      await page.getByRole("textbox", { name: t("shopping.itemForm.quantity") }).fill("0");
      await page.getByRole("button", { name: t("common.save") }).click();
    },
  },
];
