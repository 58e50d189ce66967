import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import type { CurrencyTable } from "../src/domain/money/currencies";
import { mergeCurrencyTables, readIntlCurrencies } from "./currencyTable";
import { PROJECT_DIRECTORY } from "./paths";

const TABLE_PATH = path.join(PROJECT_DIRECTORY, "src", "domain", "money", "currencyTable.json");

const committedTable = JSON.parse(readFileSync(TABLE_PATH, "utf8")) as CurrencyTable;
const table = mergeCurrencyTables(committedTable, readIntlCurrencies());
const lines = Object.entries(table).map(([code, entry]) => `  "${code}": ${JSON.stringify(entry)}`);
writeFileSync(TABLE_PATH, `{\n${lines.sort().join(",\n")}\n}\n`);
console.log(`Wrote ${lines.length} currencies from CLDR ${process.versions.cldr} to ${TABLE_PATH}`);
