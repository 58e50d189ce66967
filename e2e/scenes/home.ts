import { buildData, buildTask } from "../../test/builders";
import { EVERYDAY_AND_SIMPLE, type Scene } from "../support/scene";

export const scenes: Scene[] = [
  { name: "overview", modes: EVERYDAY_AND_SIMPLE },
  { name: "whole", modes: EVERYDAY_AND_SIMPLE, isTall: true },
  { name: "student", modes: ["student"] },
  { name: "empty", data: "empty", modes: EVERYDAY_AND_SIMPLE },
  {
    name: "all-done",
    data: buildData({ tasks: [buildTask({ status: "done", completedAt: "2027-03-08T12:00:00.000Z" })] }),
  },
  {
    name: "add-menu",
    async open({ page, t }) {
      await page.getByRole("button", { name: t("common.add"), exact: true }).click();
      await page.getByRole("dialog").waitFor();
    },
  },
];
