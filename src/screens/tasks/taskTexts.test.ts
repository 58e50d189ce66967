import { buildTask } from "../../../test/builders";
import { createI18n } from "../../i18n/createI18n";
import { describeRepeatRule } from "./taskTexts";

const i18n = createI18n("en", { languageCodes: ["en"], regionCode: "GB", firstWeekday: 1 });

test.each([
  ["2027-04-30T09:00", 31, "Every year on 30 April"],
  ["2027-02-28T09:00", 29, "Every year on 29 February"],
])("a yearly task due %s with anchorDay %i is described as %s", (dueAt, anchorDay, expected) => {
  const task = buildTask({ repeat: "yearly", dueAt, anchorDay });

  expect(describeRepeatRule(i18n, task, "2027-01-13")).toBe(expected);
});
