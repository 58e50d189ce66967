import { LANGUAGES } from "../domain/settings";
import { createTranslate } from "./createTranslate";
import { getTranslation } from "./translations";

/** Returns each text or set of plural forms with its dotted key. */
function listTexts(node, prefix = "") {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === "string" || ("one" in value && "other" in value)
      ? [[prefix + key, value]]
      : listTexts(value, `${prefix}${key}.`),
  );
}

function getPlaceholders(text) {
  return [...new Set((typeof text === "string" ? text : text.other).match(/%\{\w+\}/g))].sort();
}

function getPlaceholdersByKey(language) {
  return Object.fromEntries(
    listTexts(getTranslation(language)).map(([key, text]) => [key, getPlaceholders(text)]),
  );
}

test.each(LANGUAGES.slice(1))("%s has the keys and placeholders of English", (language) => {
  expect(getPlaceholdersByKey(language)).toEqual(getPlaceholdersByKey("en"));
});

test("every Polish plural has its few and many forms", () => {
  const incompletePlurals = listTexts(getTranslation("pl")).filter(
    ([, text]) => typeof text !== "string" && !(text.few && text.many),
  );

  expect(incompletePlurals).toEqual([]);
});

test.each([
  [1, "Zmieści się tu 1 znak."],
  [22, "Zmieszczą się tu 22 znaki."],
  [12, "Zmieści się tu 12 znaków."],
])("Polish picks the plural form for %d", (count, expected) => {
  expect(createTranslate("pl")("common.tooLong", { count })).toBe(expected);
});

test.each(["%{name}", "$& costs $1", "{{name}}", "_#$#_"])(
  "the user's text %j is inserted as it is",
  (name) => {
    expect(createTranslate("en")("common.deleted", { name })).toBe(`“${name}” deleted`);
  },
);
