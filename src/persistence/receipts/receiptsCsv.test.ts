import Papa from "papaparse";

import { buildReceipt } from "../../../test/builders";
import { createI18n } from "../../i18n/createI18n";
import { createReceiptsCsv } from "./receiptsCsv";

function createCsv(fields, language = "en") {
  return createReceiptsCsv(
    [buildReceipt(fields)],
    createI18n(language, { languageCodes: [], firstWeekday: 1 }),
  );
}

function readRow(csv) {
  return Papa.parse(csv, { header: true }).data[0];
}

test("English has a byte-order mark, commas and a decimal point", () => {
  expect(createCsv({ amountMinor: 123456, warrantyUntil: "2029-01-12" })).toBe(
    "\ufeffDate,Shop,Amount,Currency,Category,Warranty ends,Note\r\n" +
      "2027-01-12,Corner market,1234.56,EUR,Food,2029-01-12,",
  );
});

test("German has semicolons and a decimal comma", () => {
  expect(createCsv({ amountMinor: 123456 }, "de")).toBe(
    "\ufeffDatum;Geschäft;Betrag;Währung;Kategorie;Garantie bis;Notiz\r\n" +
      "2027-01-12;Corner market;1234,56;EUR;Essen;;",
  );
});

test.each(["=1+1", "+49 30", "-2+3", "@SUM(A1)", " =1+1", "=1+1\nsecond line"])("%j stays text", (text) => {
  expect(readRow(createCsv({ shop: text, note: text }))).toMatchObject({
    Shop: `'${text}`,
    Note: `'${text}`,
  });
});

test("separators, quotes and line breaks stay inside their cell", () => {
  const note = 'Size 42; "blue",\nleft shoe';

  expect(readRow(createCsv({ note })).Note).toBe(note);
});
