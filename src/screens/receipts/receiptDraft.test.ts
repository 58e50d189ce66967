import fc from "fast-check";

import { buildReceipt } from "../../../test/builders";
import { MAX_AMOUNT_MINOR } from "../../domain/fields";
import { listCurrencyCodes } from "../../domain/money/currencies";
import { LANGUAGES } from "../../domain/settings";
import { createI18n } from "../../i18n/createI18n";
import { createReceiptDraft, parseReceiptDraft } from "./receiptDraft";

function editReceipt(storedReceipt, changes = {}, language = "en") {
  const i18n = createI18n(language, { languageCodes: [], firstWeekday: 1 });
  const draft = { ...createReceiptDraft(storedReceipt, language), ...changes };
  return parseReceiptDraft(draft, { i18n, shopIndex: new Map(), storedReceipt });
}

test("any amount in any currency and language survives being shown in the editor and saved again", () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: MAX_AMOUNT_MINOR }),
      fc.constantFrom(...listCurrencyCodes(), "ZZZ"),
      fc.constantFrom(...LANGUAGES),
      (amountMinor, currency, language) => {
        const receipt = buildReceipt({ amountMinor, currency });
        expect({ id: receipt.id, ...editReceipt(receipt, {}, language).value }).toEqual(receipt);
      },
    ),
    { numRuns: 1000 },
  );
});

test("a restored receipt that breaks the rules for typed input still saves", () => {
  const receipt = buildReceipt({ note: "x".repeat(3000), warrantyUntil: "2020-01-01" });

  expect({ id: receipt.id, ...editReceipt(receipt).value }).toEqual(receipt);
});

test("removing the warranty turns its reminder off", () => {
  const receipt = buildReceipt({ warrantyUntil: "2029-01-12", remindBeforeWarrantyEnds: true });

  expect(editReceipt(receipt, { warrantyUntil: undefined }).value.remindBeforeWarrantyEnds).toBeUndefined();
});

test.each([
  [{ shop: "  " }, { shop: "Add the name of the shop." }],
  [{ shop: "x".repeat(81) }, { shop: "Keep this to 80 characters." }],
  [{ amount: "-3" }, { amount: "Write the amount without a minus sign." }],
  [{ warrantyUntil: "2027-01-11" }, { warrantyUntil: "Choose a day on or after the date of the receipt." }],
])("the change %j gives the message %j", (changes, expected) => {
  expect(editReceipt(buildReceipt(), changes)).toEqual({ errors: expected });
});
