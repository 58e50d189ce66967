import { maskDocumentNumber } from "./documentNumber";

test.each([
  ["C01X04821", "•••• 4821"],
  ["DE89 3704 0044 0532 0130 00 ", "•••• 3000"],
  ["AB1234", "•••• 234"],
  ["1234", "•••• 34"],
  ["7", "••••"],
  ["AB-𝟏𝟐𝟑", "•••• 𝟏𝟐𝟑"],
])("%j is masked as %j", (number, expected) => {
  expect(maskDocumentNumber(number)).toBe(expected);
});
