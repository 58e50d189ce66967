import { createI18n } from "./createI18n";

function createFormats(language, deviceLocale = {}) {
  return createI18n(language, { languageCodes: [], firstWeekday: 1, ...deviceLocale });
}

test.each([
  ["en", { regionCode: "GB", uses24HourClock: true }, "17:05"],
  ["en", { regionCode: "US" }, "5:05\u00a0PM"],
  ["en", { regionCode: "US", uses24HourClock: true }, "17:05"],
  ["de", { regionCode: "DE" }, "17:05"],
])("formatTime in %s with %j", (language, deviceLocale, expected) => {
  expect(createFormats(language, deviceLocale).formatTime("17:05").replace(" ", "\u00a0")).toBe(expected);
});

test.each([
  ["2027-03-08", "Gestern"],
  ["2027-03-09", "Heute"],
  ["2027-03-10", "Morgen"],
  ["2027-03-31", "Mi., 31. März"],
  ["2029-03-06", "6. März 2029"],
])("formatDay names %s in German", (date, expected) => {
  expect(createFormats("de", { regionCode: "DE" }).formatDay(date, "2027-03-09")).toBe(expected);
});

test.each([
  ["en", "US", ["month", "day", "year"]],
  ["en", "GB", ["day", "month", "year"]],
  ["fr", "CA", ["year", "month", "day"]],
])("the order of date parts in %s-%s", (language, regionCode, expected) => {
  expect(createFormats(language, { regionCode }).getDatePartOrder()).toEqual(expected);
});
