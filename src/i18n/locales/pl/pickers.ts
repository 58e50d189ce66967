import type { Translation } from "../../translationTypes";
import type { pickers as english } from "../en/pickers";

export const pickers: Translation<typeof english> = {
  typeDate: "Wpisz datę",
  typeTime: "Wpisz godzinę",
  dateExample: "Wpisz istniejącą datę, np. %{example}.",
  timeExample: "Wpisz godzinę w ten sposób: %{example}",
  use: "Wybierz %{value}",
  removeDate: "Usuń datę",
  notSet: "Nie ustawiono",
  earlier: "Wcześniej",
  later: "Później",
  chooseYear: "%{period}, wybierz rok",
  hour: "Godzina",
  minute: "Minuty",
  dayPeriod: "Pora dnia",
  am: "AM",
  pm: "PM",
};
