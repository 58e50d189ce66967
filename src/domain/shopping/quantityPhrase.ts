import { recognizeUnit } from "./units";

export interface QuantityPhrase {
  name: string;
  quantityText?: string;
  unit?: string;
}

const DECIMAL_BY_FRACTION: Record<string, string> = {
  "½": "5",
  "1/2": "5",
  "¼": "25",
  "1/4": "25",
  "¾": "75",
  "3/4": "75",
};

const NUMBER = String.raw`-?(?:(?:\d+ ?)?[½¼¾]|(?:\d+ )?(?:1/2|1/4|3/4)|[.,]?\d+(?:[.,'’]\d+)*)`;
// Only at the start can "1 000" be one number: in "Omega 3 500 g" it is two.
const LEADING_NUMBER = String.raw`[1-9]\d{0,2}(?: \d{3})+|${NUMBER}`;
const WORD = String.raw`[^\s\d]+`;

/** The first pattern that matches wins. Each lists its capture groups, and a `unit` must be a known one. */
const PATTERNS: [RegExp, (keyof QuantityPhrase)[]][] = [
  // "milk x2 l"
  [new RegExp(`^(.+?),? [x×] ?(${NUMBER}) ?(${WORD})$`, "i"), ["name", "quantityText", "unit"]],
  // "2 l milk", "500 g de farine", "1 l d'huile"
  [
    new RegExp(`^(${LEADING_NUMBER}) ?(${WORD}) (?:(?:of|de|di) |d['’])?(.+)$`, "i"),
    ["quantityText", "unit", "name"],
  ],
  // "6x eggs", "x6 eggs"
  [new RegExp(`^(${LEADING_NUMBER}) ?[x×] (\\D.*|\\d+ ?${WORD} .+)$`, "i"), ["quantityText", "name"]],
  [new RegExp(`^[x×](${NUMBER}) (.+)$`, "i"), ["quantityText", "name"]],
  // "eggs x6", "eggs 6x"
  [new RegExp(`^(.+?),?(?: x| ?×) ?(${NUMBER})$`, "i"), ["name", "quantityText"]],
  [new RegExp(`^(.+?),? (${NUMBER}) ?[x×]$`, "i"), ["name", "quantityText"]],
  // "milk 2l"
  [new RegExp(`^(.+?)[,:]? (${NUMBER}) ?(${WORD})$`), ["name", "quantityText", "unit"]],
  // "6 eggs", but not "2 % milk" or "00 flour"
  [new RegExp(`^(?!0\\d)(${LEADING_NUMBER}) (?![%\\d]|[x×] )(.+)$`), ["quantityText", "name"]],
];

/** Finds a quantity and a unit before or after the name. `text` must have single spaces and none around it. */
export function splitQuantityPhrase(text: string): QuantityPhrase {
  for (const [pattern, fields] of PATTERNS) {
    const match = pattern.exec(text);
    if (!match) {
      continue;
    }
    const getGroup = (field: keyof QuantityPhrase): string =>
      fields.includes(field) ? (match[fields.indexOf(field) + 1] ?? "") : "";
    const unit = recognizeUnit(getGroup("unit"));
    if (unit !== undefined || !fields.includes("unit")) {
      return { name: getGroup("name"), quantityText: expandFraction(getGroup("quantityText")), unit };
    }
  }
  return { name: text };
}

/** "1 ½" gives "1.5". With at most two decimals, the point reads as a decimal separator in every language. */
function expandFraction(numberText: string): string {
  return numberText.replace(
    / ?([½¼¾]|\d\/\d)$/,
    (_match, fraction: string) => `.${DECIMAL_BY_FRACTION[fraction]}`,
  );
}
