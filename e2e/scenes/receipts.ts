import { createSampleReceipts } from "../../dev/samples/receipts";
import { buildData, buildReceipt } from "../../test/builders";
import type { Scene, SceneContext } from "../support/scene";
import { openTab } from "../support/sceneSteps";

const UNUSUAL_RECEIPTS = [
  buildReceipt({
    shop: "The Old Town Hardware, Garden and Kitchen Supply Company of Upper Langley",
    amountMinor: 9_999_999_999,
    date: "2027-03-08",
    category: "household",
    warrantyUntil: "2027-03-21",
    remindBeforeWarrantyEnds: true,
  }),
  buildReceipt({ shop: "Ramen bar", amountMinor: 2000, currency: "JPY", date: "2027-03-02" }),
  buildReceipt({
    shop: "Phone repair",
    category: "electronics",
    date: "2026-11-24",
    warrantyUntil: "2027-02-24",
  }),
];

function openReceipts(context: SceneContext) {
  return openTab(context, "receipts");
}

async function openNewReceipt(context: SceneContext) {
  const { page, t } = context;
  await openReceipts(context);
  await page.getByRole("button", { name: t("receipts.new") }).click();
  await page.getByRole("button", { name: t("receipts.save") }).waitFor();
}

function openSheet(getButtonName: (t: SceneContext["t"]) => string): Scene["open"] {
  return async (context) => {
    await openReceipts(context);
    await context.page.getByRole("button", { name: getButtonName(context.t), exact: true }).click();
    await context.page.getByRole("dialog").waitFor();
  };
}

export const scenes: Scene[] = [
  { name: "list", open: openReceipts },
  { name: "list-unusual", data: buildData({ receipts: UNUSUAL_RECEIPTS }), open: openReceipts },
  { name: "empty", data: "empty", open: openReceipts },
  {
    name: "no-results",
    async open(context) {
      const { page, t } = context;
      await openReceipts(context);
      await page.getByRole("searchbox").fill("piano");
      await page.getByText(t("receipts.noResults.title")).waitFor();
    },
  },
  { name: "category-filter", open: openSheet((t) => t("receipts.category")) },
  { name: "month-filter", open: openSheet((t) => t("receipts.month")) },
  { name: "currency-filter", open: openSheet((t) => t("money.currency")) },
  { name: "export", open: openSheet((t) => t("receipts.export.label")) },
  { name: "editor-new", isTall: true, open: openNewReceipt },
  {
    name: "editor-errors",
    data: "empty",
    async open(context) {
      const { page, t } = context;
      await openNewReceipt(context);
      await page.getByLabel(t("money.amount")).fill("1.2345");
      await page.getByRole("button", { name: t("receipts.save") }).click();
      await page.getByText(t("receipts.shopRequired")).waitFor();
    },
  },
  {
    name: "editor-warranty",
    data: buildData({ receipts: createSampleReceipts("2027-03-09").slice(1, 2) }),
    isTall: true,
    async open(context) {
      const { page } = context;
      await openReceipts(context);
      await page.getByRole("button", { name: "Electrical store" }).click();
      await page.getByRole("switch").click();
    },
  },
  {
    name: "currency-picker",
    async open(context) {
      const { page, t } = context;
      await openNewReceipt(context);
      await page.getByRole("button", { name: `${t("money.currency")}, EUR` }).click();
      await page.getByRole("dialog").getByRole("radio").first().waitFor();
    },
  },
  { name: "home-warranty", data: buildData({ receipts: UNUSUAL_RECEIPTS }), isTall: true },
];
