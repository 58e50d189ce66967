import fc from "fast-check";

import { buildDocument } from "../../../test/builders";
import { addDays } from "../dates";
import { LEAD_DAYS } from "./document";
import { getDocumentStatus, groupDocumentsByStatus } from "./documentStatus";

const TODAY = "2027-01-13";

test.each([
  [undefined, "valid"],
  ["2027-01-12", "expired"],
  ["2027-01-13", "expiresSoon"],
  ["2027-02-12", "expiresSoon"],
  ["2027-02-13", "valid"],
])("on 13 January with a 30-day lead, expiresOn %s has status %s", (expiresOn, expected) => {
  expect(getDocumentStatus({ expiresOn, leadDays: 30 }, TODAY)).toBe(expected);
});

test("grouping agrees with getDocumentStatus for every lead", () => {
  const dayOffset = fc.oneof(fc.integer({ min: -5, max: 100 }), fc.constantFrom(90, 91));
  fc.assert(
    fc.property(dayOffset, fc.constantFrom(...LEAD_DAYS), (dayCount, leadDays) => {
      const document = buildDocument({ expiresOn: addDays(TODAY, dayCount), leadDays });

      expect(groupDocumentsByStatus([document], TODAY)[getDocumentStatus(document, TODAY)]).toEqual([
        document,
      ]);
    }),
  );
});
