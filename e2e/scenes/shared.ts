import { EVERYDAY_AND_SIMPLE, type Scene, type SceneContext } from "../support/scene";
import { openTab } from "../support/sceneSteps";

async function openDentistTask(context: SceneContext): Promise<void> {
  await openTab(context, "tasks");
  await context.page.getByRole("button", { name: /^Dentist/ }).click();
}

async function openPicker(context: SceneContext, label: string): Promise<void> {
  await openDentistTask(context);
  await context.page.getByRole("button", { name: new RegExp(`^${label},`) }).click();
  await context.page.getByRole("dialog").waitFor();
}

async function openYearPicker(context: SceneContext): Promise<void> {
  const { page, t, i18n } = context;
  await openPicker(context, t("common.date"));
  const name = t("pickers.chooseYear", { period: i18n.formatDate("2027-03", "monthYear") });
  await page.getByRole("button", { name }).click();
}

async function deleteDentistTask(context: SceneContext): Promise<void> {
  await openDentistTask(context);
  await context.page.getByRole("button", { name: context.t("common.delete"), exact: true }).click();
}

const sharedScenes: Scene[] = [
  { name: "date-picker", open: (context) => openPicker(context, context.t("common.date")) },
  { name: "year-picker", open: openYearPicker },
  {
    name: "month-picker",
    async open(context) {
      await openYearPicker(context);
      await context.page.getByRole("radio", { name: "2027" }).click();
    },
  },
  {
    name: "date-typed",
    async open(context) {
      const { page, t } = context;
      await openPicker(context, t("common.date"));
      await page.getByLabel(t("pickers.typeDate")).fill("30.2.2027");
      await page.keyboard.press("Enter");
    },
  },
  { name: "time-picker", open: (context) => openPicker(context, context.t("common.time")) },
  {
    name: "unsaved-changes",
    async open(context) {
      const { page, t } = context;
      await openDentistTask(context);
      await page.getByLabel(t("taskEditor.title")).fill("Dentist, check-up");
      await page.getByRole("button", { name: t("common.close") }).click();
      await page.getByRole("dialog").waitFor();
    },
  },
  {
    name: "delete-question",
    settings: { confirmDelete: true },
    async open(context) {
      await deleteDentistTask(context);
      await context.page.getByRole("dialog").waitFor();
    },
  },
  {
    name: "save-failed",
    async open(context) {
      await context.page.getByRole("tablist").waitFor();
      await context.app.configureDevice({ failsStorageWrites: true });
      await deleteDentistTask(context);
      await context.page.getByText(context.t("common.saveFailed")).waitFor();
    },
  },
  {
    name: "render-error",
    async open(context) {
      const { page, t } = context;
      await page.getByRole("tablist").waitFor();
      await page.evaluate(() => {
        // React logs the error that it catches, which would fail the test.
        console.error = () => {};
        Object.defineProperty(Intl.DateTimeFormat.prototype, "format", {
          get() {
            throw new Error("Intl.DateTimeFormat is disabled by the scene");
          },
        });
      });
      await openTab(context, "tasks");
      await page.getByText(t("common.renderError.title")).waitFor();
    },
  },
];

export const scenes = sharedScenes.map((scene) => ({ ...scene, modes: EVERYDAY_AND_SIMPLE }));
