import { parseDateInput, parseTimeInput } from "./dateInput";

const DAY_FIRST = ["day", "month", "year"] as const;
const MONTH_FIRST = ["month", "day", "year"] as const;

test.each([
  "31.03.2027",
  "31/3/27",
  " 31 - 03 - 2027 ",
  "31,3,2027",
  "31032027",
  "310327",
  "2027-03-31",
  "31. 3. 2027.",
])("parseDateInput reads %j as 31 March 2027", (text) => {
  expect(parseDateInput(text, DAY_FIRST)).toBe("2027-03-31");
});

test("parseDateInput follows the part order of the locale", () => {
  expect(parseDateInput("01/02/2027", MONTH_FIRST)).toBe("2027-01-02");
});

test.each(["", "30.02.2027", "31.3", "3132027", "1.1.202", "1.1.0027", "1 May 27 2", "1.2.3.2027"])(
  "parseDateInput rejects %j",
  (text) => {
    expect(parseDateInput(text, DAY_FIRST)).toBeUndefined();
  },
);

test.each([
  ["8", undefined, "08:00"],
  ["17", undefined, "17:00"],
  ["830", undefined, "08:30"],
  ["1750", undefined, "17:50"],
  [" 8.30 ", undefined, "08:30"],
  ["8,30", undefined, "08:30"],
  ["20h15", undefined, "20:15"],
  ["20 Uhr", undefined, "20:00"],
  ["8:30 P.M.", "am", "20:30"],
  ["8:30", "pm", "20:30"],
  ["12:05", "am", "00:05"],
  ["12", "pm", "12:00"],
  ["17:50", "am", "17:50"],
  ["24:00", undefined, undefined],
  ["8:5", undefined, undefined],
  ["8:60", undefined, undefined],
  ["", undefined, undefined],
] as const)("parseTimeInput(%j, %s) is %s", (text, defaultPeriod, expected) => {
  expect(parseTimeInput(text, defaultPeriod)).toBe(expected);
});
