import { buildData, buildTask } from "../../test/builders";
import type { Scene, SceneContext } from "../support/scene";

async function restartWithIndex({ app, page }: SceneContext, indexText: string | null): Promise<void> {
  await page.evaluate((text) => window.preview.setStorageIndex(text), indexText);
  await app.restart();
}

export const scenes: Scene[] = [
  { name: "unreadable", open: (context) => restartWithIndex(context, "{") },
  { name: "newer-version", open: (context) => restartWithIndex(context, '{"formatVersion":2}') },
  { name: "missing-index", open: (context) => restartWithIndex(context, null) },
  {
    name: "retry-failed",
    async open(context) {
      await restartWithIndex(context, "{");
      await context.page.getByRole("button", { name: context.t("common.tryAgain") }).click();
      await context.page.getByText(context.t("recovery.retryFailed")).waitFor();
    },
  },
  {
    name: "start-again",
    async open(context) {
      await restartWithIndex(context, null);
      await context.page.getByRole("button", { name: context.t("recovery.startAgain.action") }).click();
    },
  },
  {
    name: "export",
    async open(context) {
      await restartWithIndex(context, null);
      await context.page.getByRole("button", { name: context.t("recovery.export") }).click();
      await context.page.getByText(context.t("recovery.exportReady")).waitFor();
    },
  },
  {
    name: "invalid-record",
    data: buildData({ tasks: [buildTask({ title: "" })] }),
    open: ({ page, t }) =>
      page.getByText(t("recovery.invalidRecords", { count: 1 })).scrollIntoViewIfNeeded(),
  },
];
