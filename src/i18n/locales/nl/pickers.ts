import type { Translation } from "../../translationTypes";
import type { pickers as english } from "../en/pickers";

export const pickers: Translation<typeof english> = {
  typeDate: "Typ een datum",
  typeTime: "Typ een tijd",
  dateExample: "Typ een datum die bestaat, zoals %{example}.",
  timeExample: "Schrijf de tijd zo: %{example}",
  use: "%{value} kiezen",
  removeDate: "Datum weghalen",
  notSet: "Niet ingesteld",
  earlier: "Eerder",
  later: "Later",
  chooseYear: "%{period}, jaar kiezen",
  hour: "Uur",
  minute: "Minuut",
  dayPeriod: "Dagdeel",
  am: "a.m.",
  pm: "p.m.",
};
