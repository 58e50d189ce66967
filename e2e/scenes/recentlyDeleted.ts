import { buildDocument, buildItem, buildList, buildReceipt, buildTask } from "../../test/builders";
import { buildDataWithDeletions } from "../../test/deletedData";
import { EVERYDAY_AND_SIMPLE, type Scene, type SceneContext } from "../support/scene";
import { openSettings } from "../support/sceneSteps";

const task = buildTask({ title: "Dentist" });
const list = buildList({ name: "Barbecue" });
const items = ["Charcoal", "Peppers", "Bread"].map((name) => buildItem({ listId: list.id, name }));
const receipt = buildReceipt({ shop: "Shoe shop", amountMinor: 6499 });
const document = buildDocument({ title: "Old passport" });
const data = buildDataWithDeletions(
  { tasks: [task], lists: [list], items, receipts: [receipt], documents: [document] },
  [
    ["items", items, "2027-03-05T17:00:00.000Z"],
    ["lists", [list], "2027-03-06T09:00:00.000Z"],
    ["tasks", [task], "2027-03-09T07:00:00.000Z"],
    ["documents", [document], "2027-02-24T12:00:00.000Z"],
    ["receipts", [receipt], "2027-02-07T12:00:00.000Z"],
  ],
);

async function openScreen(context: SceneContext) {
  const { page, t } = context;
  await openSettings(context);
  await page.getByRole("button", { name: t("recentlyDeleted.title") }).click();
  await page.getByRole("heading", { name: t("recentlyDeleted.title") }).waitFor();
}

export const scenes: Scene[] = [
  { name: "list", modes: EVERYDAY_AND_SIMPLE, data, open: openScreen },
  { name: "locked", data, settings: { lockDocuments: true }, open: openScreen },
  { name: "empty", modes: EVERYDAY_AND_SIMPLE, data: "empty", open: openScreen },
  {
    name: "actions",
    modes: EVERYDAY_AND_SIMPLE,
    data,
    async open(context) {
      await openScreen(context);
      await context.page.getByRole("button", { name: /^Charcoal/ }).click();
    },
  },
  {
    name: "delete-all",
    modes: EVERYDAY_AND_SIMPLE,
    data,
    async open(context) {
      await openScreen(context);
      await context.page.getByRole("button", { name: context.t("recentlyDeleted.purgeAll") }).click();
    },
  },
];
