import fc from "fast-check";

import {
  addDays,
  addMonths,
  countDaysBetween,
  getWeekStart,
  localDateSchema,
  localDateTimeSchema,
} from "./dates";

const dateArbitrary = fc.integer({ min: 0, max: 60_000 }).map((dayCount) => addDays("1950-01-01", dayCount));

test.each([
  ["2027-01-31", 1, undefined, "2027-02-28"],
  ["2028-01-31", 1, undefined, "2028-02-29"],
  ["2027-02-28", 1, 31, "2027-03-31"],
  ["2028-02-29", 12, undefined, "2029-02-28"],
  ["2027-01-15", -2, undefined, "2026-11-15"],
])("addMonths(%s, %d, %s) is %s", (date, monthCount, anchorDay, expected) => {
  expect(addMonths(date, monthCount, anchorDay)).toBe(expected);
});

test.each([
  [1, "2027-01-11"],
  [7, "2027-01-10"],
  [6, "2027-01-09"],
])("the week of 13 January 2027 with firstWeekday %d starts on %s", (firstWeekday, expected) => {
  expect(getWeekStart("2027-01-13", firstWeekday)).toBe(expected);
});

test.each([
  ["2027-01-13T08:00", true],
  ["2027-02-30T08:00", false],
  ["2027-01-13T24:00", false],
  ["2027-01-13T08:00Z", false],
  ["2027-01-13T08:00:00", false],
])("localDateTimeSchema accepts %s: %s", (value, expected) => {
  expect(localDateTimeSchema.safeParse(value).success).toBe(expected);
});

test("countDaysBetween inverts addDays", () => {
  fc.assert(
    fc.property(dateArbitrary, fc.integer({ min: -5000, max: 5000 }), (date, dayCount) => {
      expect(countDaysBetween(date, addDays(date, dayCount))).toBe(dayCount);
    }),
  );
});

test("addMonths always gives a date that exists", () => {
  fc.assert(
    fc.property(
      dateArbitrary,
      fc.integer({ min: -240, max: 240 }),
      fc.integer({ min: 1, max: 31 }),
      (date, monthCount, anchorDay) => {
        expect(localDateSchema.safeParse(addMonths(date, monthCount, anchorDay)).success).toBe(true);
      },
    ),
  );
});
