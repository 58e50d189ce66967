import fc from "fast-check";

import { MINUTE_MS } from "./dates";
import { toLocalDateTime, toTimestamp } from "./timeZones";

test.each([
  ["winter", "2027-01-13T00:00", "Europe/Berlin", "2027-01-12T23:00:00.000Z"],
  ["summer", "2027-06-10T17:00", "America/New_York", "2027-06-10T21:00:00.000Z"],
  ["inside the gap", "2027-03-28T02:30", "Europe/Berlin", "2027-03-28T01:30:00.000Z"],
  ["just after the gap", "2027-03-28T03:00", "Europe/Berlin", "2027-03-28T01:00:00.000Z"],
  ["in the repeated hour", "2027-10-31T02:30", "Europe/Berlin", "2027-10-31T00:30:00.000Z"],
  ["with a 45-minute offset", "2027-01-13T08:00", "Asia/Kathmandu", "2027-01-13T02:15:00.000Z"],
])("toTimestamp converts a time %s", (_name, dateTime, timeZone, expected) => {
  expect(new Date(toTimestamp(dateTime, timeZone)).toISOString()).toBe(expected);
});

test("a wall-clock time that exists survives conversion to a timestamp and back", () => {
  const timeZoneArbitrary = fc.constantFrom(
    "Europe/Warsaw",
    "America/Santiago",
    "Australia/Lord_Howe",
    "Pacific/Kiritimati",
  );
  fc.assert(
    fc.property(fc.nat(2_000_000), timeZoneArbitrary, (minuteCount, timeZone) => {
      const dateTime = toLocalDateTime(Date.UTC(2027, 0) + minuteCount * MINUTE_MS, timeZone);

      expect(toLocalDateTime(toTimestamp(dateTime, timeZone), timeZone)).toBe(dateTime);
    }),
  );
});
