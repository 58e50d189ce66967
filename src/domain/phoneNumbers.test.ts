import { toDiallableNumber } from "./phoneNumbers";

test.each([
  ["112", "112"],
  ["030 / 123 45-67", "0301234567"],
  ["(020) 7946 0018", "02079460018"],
  ["06.12.34.56.78", "0612345678"],
  ["+44 (0)20 7946 0018", "+442079460018"],
  ["0049 (0) 30 1234567", "0049301234567"],
  ["(+48) 600–100–200", "+48600100200"],
  ["\u202a+1\u00a0(555) 010\u20110199\u202c", "+15550100199"],
  ["", undefined],
  ["12", undefined],
  ["my neighbour", undefined],
  ["020 7946 0018 ext. 12", undefined],
  ["030 1234567, 030 7654321", undefined],
  ["030 1234567 / 030 7654321", undefined],
  ["49+30123", undefined],
])("toDiallableNumber(%j) is %s", (text, expected) => {
  expect(toDiallableNumber(text)).toBe(expected);
});
