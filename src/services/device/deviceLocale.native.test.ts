import { getCalendars, getLocales } from "expo-localization";

import { deviceClock, getDeviceLocale } from "./deviceLocale";

jest.mock("expo-localization");

function setCalendar(calendar: object) {
  jest
    .mocked(getCalendars)
    .mockReturnValue([{ firstWeekday: 2, uses24hourClock: true, ...calendar }] as never);
}

beforeEach(() => {
  setCalendar({});
  jest.mocked(getLocales).mockReturnValue([
    { languageCode: "fr", regionCode: "CH", currencyCode: "CHF" },
    { languageCode: "de", regionCode: "DE", currencyCode: "EUR" },
  ] as never);
});

test("languages keep their order, and the first locale gives the region and currency", () => {
  expect(getDeviceLocale()).toMatchObject({
    languageCodes: ["fr", "de"],
    regionCode: "CH",
    currencyCode: "CHF",
  });
});

test.each([
  ["Sunday", 1, 7],
  ["Monday", 2, 1],
  ["Saturday", 7, 6],
])("a week that starts on %s maps %i to ISO weekday %i", (_name, firstWeekday, expected) => {
  setCalendar({ firstWeekday });

  expect(getDeviceLocale().firstWeekday).toBe(expected);
});

test("null values are omitted, and the week then starts on Monday", () => {
  setCalendar({ firstWeekday: null, uses24hourClock: null });
  jest
    .mocked(getLocales)
    .mockReturnValue([{ languageCode: null, regionCode: null, currencyCode: null }] as never);

  expect(getDeviceLocale()).toEqual({ languageCodes: [], firstWeekday: 1 });
});

test("the clock follows a change of the system's time zone", () => {
  setCalendar({ timeZone: "Europe/Warsaw" });
  expect(deviceClock.getTimeZone()).toBe("Europe/Warsaw");

  setCalendar({ timeZone: "Asia/Tokyo" });
  expect(deviceClock.getTimeZone()).toBe("Asia/Tokyo");
});
