import { buildData, buildTask } from "../../test/builders";
import { EVERYDAY_AND_SIMPLE, type Scene, type SceneContext } from "../support/scene";
import { openSettings } from "../support/sceneSteps";

async function openRemindersSection(context: SceneContext): Promise<void> {
  const { page, t } = context;
  await openSettings(context);
  await page.getByRole("button", { name: t("reminders.help.title") }).scrollIntoViewIfNeeded();
}

export const scenes: Scene[] = [
  {
    name: "banner-off",
    data: "empty",
    device: { notificationPermission: "denied" },
    modes: EVERYDAY_AND_SIMPLE,
    open: ({ page, t }) => page.getByText(t("reminders.banner.off")).waitFor(),
  },
  {
    name: "banner-blocked",
    data: buildData({ tasks: [buildTask({ dueAt: "2027-03-09T15:30" })] }),
    device: { notificationPermission: "blocked" },
    async open({ page, t }) {
      await page.getByRole("tab", { name: t("common.modules.tasks") }).click();
      await page.getByText(t("reminders.banner.blocked")).last().waitFor();
    },
  },
  {
    name: "banner-failed",
    device: { failsScheduling: true },
    open: ({ page, t }) => page.getByText(t("reminders.banner.failed")).waitFor(),
  },
  {
    name: "permission",
    data: "empty",
    device: { notificationPermission: "undetermined" },
    modes: EVERYDAY_AND_SIMPLE,
    async open({ page, t }) {
      await page.getByRole("tab", { name: t("common.modules.tasks") }).click();
      await page
        .getByRole("button", { name: t("tasks.addFirst") })
        .last()
        .click();
      await page.getByLabel(t("taskEditor.title")).fill("Call the dentist");
      await page.getByRole("button", { name: t("taskEditor.save") }).click();
      await page.getByRole("dialog").waitFor();
    },
  },
  {
    name: "editor-hint-off",
    data: "empty",
    device: { notificationPermission: "denied" },
    async open({ page, t }) {
      await page.getByRole("button", { name: t("tasks.addFirst") }).click();
      await page.getByText(t("reminders.hint.off")).scrollIntoViewIfNeeded();
    },
  },
  {
    name: "test-sent",
    modes: EVERYDAY_AND_SIMPLE,
    async open(context) {
      const { page, t } = context;
      await openRemindersSection(context);
      await page.getByRole("button", { name: t("reminders.settings.sendTest") }).click();
      await page.getByText(t("reminders.settings.testSent")).waitFor();
    },
  },
  {
    name: "help",
    modes: EVERYDAY_AND_SIMPLE,
    isTall: true,
    async open(context) {
      const { page, t } = context;
      await openRemindersSection(context);
      await page.getByRole("button", { name: t("reminders.help.title") }).click();
      await page.getByRole("heading", { name: t("reminders.help.title") }).waitFor();
    },
  },
];
