import { mergeCurrencyTables } from "../../../scripts/currencyTable";
import { getCurrencyDigits, getCurrencyName, listCurrencyCodes } from "./currencies";
import { listCurrencyOptions, searchCurrencies } from "./currencySearch";

function listCodesWithDigits(digits) {
  return listCurrencyCodes()
    .filter((code) => getCurrencyDigits(code) === digits)
    .join(" ");
}

// A change to these lists would scale every stored amount in that currency.
test("the currencies without two digits stay the same", () => {
  expect(listCodesWithDigits(0)).toBe(
    "AFN ALL BIF CLP COP DJF GNF HUF IDR IQD IRR ISK JPY KMF KPW KRW LAK LBP MGA MMK PKR PYG RWF SLL SOS SYP " +
      "UGX VND VUV XAF XOF XPF YER",
  );
  expect(listCodesWithDigits(3)).toBe("BHD JOD KWD LYD OMR TND");
});

test("a code that the table lacks is its own name", () => {
  expect(getCurrencyName("ZZZ", "en")).toBe("ZZZ");
});

describe("regenerating the table", () => {
  const forint = { digits: 0, symbols: ["Ft"], names: ["Forint"] };

  test("updates a name but keeps the digits", () => {
    const table = mergeCurrencyTables(
      { HUF: forint },
      { HUF: { ...forint, digits: 2, names: ["New forint"] } },
    );

    expect(table.HUF).toEqual({ ...forint, names: ["New forint"] });
  });

  test("adds a new code and keeps a withdrawn one", () => {
    expect(Object.keys(mergeCurrencyTables({ OLD: forint }, { NEW: forint }))).toEqual(["OLD", "NEW"]);
  });
});

test.each([
  ["en", "yen", "JPY"],
  ["en", " chf ", "CHF"],
  ["en", "₹", "INR"],
  ["en", "all", "ALL"],
  ["pl", "zloty", "PLN"],
  ["de", "danische", "DKK"],
])("in %s, searching for %j lists %s first", (language, query, expected) => {
  expect(searchCurrencies(listCurrencyOptions(language), query)[0].id).toBe(expected);
});
