import { buildDocument } from "../../../test/builders";
import { createTranslate } from "../../i18n/createTranslate";
import {
  applyDocumentType,
  createDocumentDraft,
  parseDocumentDraft,
  parseRenewalDraft,
} from "./documentDraft";

const t = createTranslate("en");

test.each([
  ["other", "", "passport", "Passport"],
  ["other", "  ", "passport", "Passport"],
  ["passport", "Passport", "id_card", "ID card"],
  ["passport", "Passport", "other", ""],
  ["passport", "Mia’s passport", "id_card", "Mia’s passport"],
] as const)("from type %s and title %j, choosing %s gives title %j", (type, title, newType, expected) => {
  const draft = createDocumentDraft(buildDocument({ type, title }));

  expect({ ...draft, ...applyDocumentType(draft, newType, t) }).toMatchObject({
    type: newType,
    title: expected,
  });
});

test("an unedited draft parses to its document", () => {
  const original = buildDocument({
    number: "C01X04821",
    expiresOn: "2030-01-01",
    leadDays: 60,
    remindOnExpiry: true,
    photoPath: "photos/front.jpg",
    backPhotoPath: "photos/back.jpg",
    note: "In the top drawer",
  });

  expect(parseDocumentDraft(createDocumentDraft(original), original, t)).toEqual({ value: original });
});

test("text is trimmed, and blank optional text is left out", () => {
  const original = buildDocument({ number: "1", note: "Old" });
  const draft = { ...createDocumentDraft(original), title: " Visa ", number: " ", note: "\n" };

  expect(parseDocumentDraft(draft, original, t)).toEqual({
    value: { ...original, title: "Visa", number: undefined, note: undefined },
  });
});

test.each([
  ["title", 120],
  ["number", 60],
  ["note", 2000],
])("a typed %s is limited to %i characters", (field, maxLength) => {
  const original = buildDocument();
  const parseLength = (length: number) =>
    parseDocumentDraft({ ...createDocumentDraft(original), [field]: "x".repeat(length) }, original, t);

  expect(parseLength(maxLength)).toHaveProperty("value");
  expect(parseLength(maxLength + 1)).toEqual({ errors: { [field]: expect.stringMatching(/^Keep this to/) } });
});

test("a restored document that exceeds the limits on typed input still saves", () => {
  const original = buildDocument({ title: "t".repeat(200), number: "1".repeat(100), note: "n".repeat(3000) });

  expect(parseDocumentDraft(createDocumentDraft(original), original, t)).toEqual({ value: original });
});

test.each([
  [undefined, "Add the new expiry date."],
  ["2027-01-12", "That date has already passed. Check the year."],
])("a renewal on 13 January refuses expiresOn %s", (expiresOn, expected) => {
  const original = buildDocument({ expiresOn: "2027-01-01" });
  const draft = { ...createDocumentDraft(original), expiresOn };

  expect(parseRenewalDraft(draft, original, "2027-01-13", t)).toEqual({ errors: { expiresOn: expected } });
});
