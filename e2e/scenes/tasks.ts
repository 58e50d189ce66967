import { buildCompletion, buildData, buildTask } from "../../test/builders";
import { EVERYDAY_AND_SIMPLE, type Scene, type SceneContext } from "../support/scene";
import { openTab } from "../support/sceneSteps";
import { swipe } from "../support/swipe";

const TABLET = "Blood pressure tablet";

const tablet = buildTask({ title: TABLET, category: "medicine", repeat: "daily", dueAt: "2027-03-10T08:00" });
const takenData = buildData({
  tasks: [
    tablet,
    buildTask({ title: "Evening drops", category: "medicine", repeat: "daily", dueAt: "2027-03-09T20:00" }),
    buildTask({ title: "Call the optician", dueAt: "2027-03-08T11:00" }),
  ],
  completions: ["07", "08", "09"].map((day) =>
    buildCompletion({
      taskId: tablet.id,
      dueAt: `2027-03-${day}T08:00`,
      completedAt: `2027-03-${day}T07:05:00.000Z`,
    }),
  ),
});
const missedData = buildData({ tasks: [{ ...tablet, dueAt: "2027-03-08T12:00" }] });
const longTitle = "Ask the landlord about the radiator in the back bedroom and the dripping kitchen tap";
const customRuleData = buildData({
  tasks: [
    buildTask({
      title: longTitle,
      category: "bill",
      dueAt: "2027-03-08T18:00",
      movedTo: "2027-03-09T18:00",
      snoozedUntil: "2027-03-09T08:50:00.000Z",
      repeat: "weekly",
      repeatInterval: 2,
      repeatWeekdays: [1, 4],
      repeatUntil: "2027-06-30",
      earlyReminderMinutes: 60,
      cost: { amountMinor: 123456, currency: "EUR" },
    }),
  ],
});

function openTasks(context: SceneContext) {
  return openTab(context, "tasks");
}

async function openCompletedTasks(context: SceneContext) {
  await openTasks(context);
  await context.page.getByRole("radio", { name: context.t("tasks.filters.completed") }).click();
}

async function openTask(context: SceneContext, title: string) {
  await context.page.getByRole("button", { name: new RegExp(`^${title}`) }).click();
  await context.page.getByRole("button", { name: context.t("taskEditor.save") }).waitFor();
}

async function openNewTask(context: SceneContext) {
  await openTasks(context);
  await context.page.getByRole("button", { name: context.t("tasks.newTask") }).click();
}

function pressDone({ page, t, mode }: SceneContext, title: string) {
  return mode === "simple"
    ? page.getByRole("button", { name: `${t("tasks.actions.done")}, ${title}` }).click()
    : page.getByRole("checkbox", { name: title }).click();
}

function createSwipeScene(direction: "left" | "right"): Scene {
  return {
    name: `swipe-${direction}`,
    isMidSwipe: true,
    data: missedData,
    async open(context) {
      await openTasks(context);
      const row = context.page.getByRole("button", { name: new RegExp(`^${TABLET}`) });
      await swipe(row, direction, { distance: 150, releases: false });
    },
  };
}

export const scenes: Scene[] = [
  { name: "list", modes: EVERYDAY_AND_SIMPLE, open: openTasks },
  { name: "list-empty", data: "empty", modes: EVERYDAY_AND_SIMPLE, open: openTasks },
  { name: "list-long-title", data: customRuleData, open: openTasks },
  {
    name: "list-all-done",
    data: buildData({ tasks: [buildTask({ status: "done" })] }),
    open: openTasks,
  },
  {
    name: "completed",
    modes: EVERYDAY_AND_SIMPLE,
    open: openCompletedTasks,
  },
  {
    name: "completed-empty",
    data: missedData,
    open: openCompletedTasks,
  },
  createSwipeScene("right"),
  createSwipeScene("left"),
  {
    name: "row-menu",
    data: customRuleData,
    async open({ page }) {
      await page.getByRole("button", { name: new RegExp(`^${longTitle}`) }).click({ delay: 900 });
      await page.getByRole("dialog").waitFor();
    },
  },
  {
    name: "skip-question",
    data: missedData,
    async open(context) {
      await openTasks(context);
      await context.page.getByRole("button", { name: context.t("tasks.actions.skip") }).click();
    },
  },
  {
    name: "bill-offer",
    device: { isScreenReaderEnabled: true },
    async open(context) {
      await pressDone(context, "Pay electricity bill");
      await context.page.getByRole("checkbox", { checked: true }).waitFor({ state: "detached" });
    },
  },
  { name: "home-dose-taken", data: takenData, modes: EVERYDAY_AND_SIMPLE },
  { name: "home-nothing-today", data: "empty", modes: EVERYDAY_AND_SIMPLE },
  {
    name: "which-dose",
    data: missedData,
    modes: EVERYDAY_AND_SIMPLE,
    async open(context) {
      await pressDone(context, TABLET);
      await context.page.getByRole("dialog").waitFor();
    },
  },
  {
    name: "later-dose",
    data: buildData({ tasks: [tablet], completions: takenData.completions }),
    modes: EVERYDAY_AND_SIMPLE,
    async open(context) {
      await openTasks(context);
      await pressDone(context, TABLET);
      await context.page.getByRole("dialog").waitFor();
    },
  },
  { name: "editor-new", modes: EVERYDAY_AND_SIMPLE, open: openNewTask },
  {
    name: "editor-error",
    async open(context) {
      await openNewTask(context);
      await context.page.getByRole("button", { name: context.t("taskEditor.save") }).click();
    },
  },
  {
    name: "editor-repeat-choice",
    async open(context) {
      await openNewTask(context);
      await context.page.getByRole("button", { name: context.t("taskEditor.repeat") }).click();
    },
  },
  {
    name: "editor-new-medicine",
    modes: EVERYDAY_AND_SIMPLE,
    isTall: true,
    async open(context) {
      const { page, t, mode } = context;
      await openNewTask(context);
      await page.getByLabel(t("taskEditor.title")).fill("Eye drops");
      await page
        .getByRole(mode === "simple" ? "switch" : "radio", { name: t("tasks.categories.medicine") })
        .click();
      await page.getByRole("button", { name: t("taskEditor.addTime") }).click();
      await page.getByLabel(t("pickers.typeTime")).fill("20:00");
      await page.keyboard.press("Enter");
    },
  },
  {
    name: "editor-medicine",
    data: takenData,
    modes: EVERYDAY_AND_SIMPLE,
    isTall: true,
    open: (context) => openTask(context, TABLET),
  },
  {
    name: "editor-ends-on-save",
    data: takenData,
    async open(context) {
      const { page, t } = context;
      await openTask(context, TABLET);
      await page.getByRole("button", { name: t("common.moreOptions") }).click();
      await page.getByRole("button", { name: t("taskEditor.until") }).click();
      await page.getByLabel(t("pickers.typeDate")).fill("9.3.2027");
      await page.keyboard.press("Enter");
      await page.getByText(t("taskEditor.endsOnSave")).scrollIntoViewIfNeeded();
    },
  },
  {
    name: "editor-custom-rule",
    data: customRuleData,
    isTall: true,
    open: (context) => openTask(context, longTitle),
  },
];
