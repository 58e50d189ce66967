import type { Scene } from "../support/scene";

export const scenes: Scene[] = [
  { name: "overview", modes: ["everyday", "simple"] },
  { name: "whole", modes: ["everyday", "simple"], isTall: true },
  { name: "student", modes: ["student"] },
  { name: "empty", data: "empty", modes: ["everyday", "simple"] },
  {
    name: "add-menu",
    async open({ page, t }) {
      await page.getByRole("button", { name: t("common.add"), exact: true }).click();
      await page.getByRole("dialog").waitFor();
    },
  },
];
