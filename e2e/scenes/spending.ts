import { createSampleReceipts } from "../../dev/samples/receipts";
import { buildData, buildTask } from "../../test/builders";
import type { Scene, SceneContext } from "../support/scene";

const BUDGET = { amountMinor: 50000, currency: "EUR" };
const BILLS = [
  buildTask({ category: "bill", repeat: "monthly", cost: { amountMinor: 6400, currency: "EUR" } }),
  buildTask({ category: "subscription", repeat: "yearly", cost: { amountMinor: 11988, currency: "EUR" } }),
  buildTask({ category: "subscription", repeat: "monthly", cost: { amountMinor: 499, currency: "USD" } }),
];

async function openSpending({ page, t, mode }: SceneContext) {
  const name = t("common.modules.spending");
  await page.getByRole(mode === "student" ? "tab" : "button", { name }).click();
  await page.getByRole("heading", { name }).waitFor();
}

function openSheet(getButtonName: (context: SceneContext) => string): Scene["open"] {
  return async (context) => {
    await openSpending(context);
    await context.page
      .getByRole("button", { name: getButtonName(context) })
      .last()
      .click();
    await context.page.getByRole("dialog").waitFor();
  };
}

export const scenes: Scene[] = [
  { name: "tab", modes: ["student"], settings: { colourTheme: 2 }, open: openSpending },
  {
    name: "budget-and-bills",
    data: buildData({ receipts: createSampleReceipts("2027-03-09"), tasks: BILLS }),
    settings: { monthlyBudget: BUDGET },
    isTall: true,
    open: openSpending,
  },
  { name: "over-budget", settings: { monthlyBudget: { ...BUDGET, amountMinor: 40000 } }, open: openSpending },
  { name: "empty", data: "empty", modes: ["student"], open: openSpending },
  { name: "month-picker", open: openSheet(({ i18n }) => i18n.t("spending.chooseMonth", { month: "" })) },
  {
    name: "budget-sheet",
    settings: { monthlyBudget: BUDGET },
    open: openSheet(({ t }) => t("spending.budget.label")),
  },
  {
    name: "category",
    async open(context) {
      const { page, t } = context;
      await openSpending(context);
      await page.getByRole("button", { name: t("receipts.categories.food") }).click();
      await page.getByRole("searchbox").waitFor();
    },
  },
  { name: "home-card", settings: { monthlyBudget: BUDGET }, isTall: true },
];
