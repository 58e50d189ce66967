import type { Translation } from "../../translationTypes";
import type { pickers as english } from "../en/pickers";

export const pickers: Translation<typeof english> = {
  typeDate: "Datum eingeben",
  typeTime: "Uhrzeit eingeben",
  dateExample: "Gib ein Datum ein, das es gibt, etwa %{example}.",
  timeExample: "Schreib die Uhrzeit so: %{example}",
  use: "%{value} wählen",
  removeDate: "Datum entfernen",
  notSet: "Nicht festgelegt",
  earlier: "Früher",
  later: "Später",
  chooseYear: "%{period}, Jahr wählen",
  hour: "Stunde",
  minute: "Minute",
  dayPeriod: "Tageshälfte",
  am: "AM",
  pm: "PM",
};
