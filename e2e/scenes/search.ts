import type { Scene, SceneContext } from "../support/scene";

function searchFor(query: string) {
  return async ({ page, t }: SceneContext) => {
    await page.getByRole("button", { name: t("common.search"), exact: true }).click();
    await page.getByRole("searchbox").fill(query);
    await page.getByText(t("search.firstUse.title")).waitFor({ state: query ? "detached" : "visible" });
  };
}

export const scenes: Scene[] = [
  { name: "first-use", open: searchFor("") },
  { name: "results", isTall: true, open: searchFor("ar") },
  { name: "no-results", open: searchFor("zebra") },
  { name: "locked", settings: { lockDocuments: true }, open: searchFor("passport") },
];
