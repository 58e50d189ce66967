import { COLLECTION_NAMES, COLLECTIONS } from "../src/domain/collections";
import { toZonedTime } from "../src/domain/timeZones";
import { createSampleData } from "./sampleData";

const createDataOn = (date: string) => createSampleData(toZonedTime(Date.parse(date), "Europe/Berlin"));

test.each(["2027-03-09", "2027-01-01", "2028-02-29", "2027-10-31"])(
  "every sample record satisfies its schema on %s",
  (date) => {
    const data = createDataOn(date);

    for (const name of COLLECTION_NAMES) {
      expect(COLLECTIONS[name].schema.array().parse(data[name])).toEqual(data[name]);
    }
  },
);

test("no sample receipt is dated after the first day of the month on that day", () => {
  expect(createDataOn("2027-03-01").receipts[0]?.date).toBe("2027-03-01");
});
