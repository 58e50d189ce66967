import type { Translation } from "../../translationTypes";
import type { pickers as english } from "../en/pickers";

export const pickers: Translation<typeof english> = {
  typeDate: "Saisir une date",
  typeTime: "Saisir une heure",
  dateExample: "Écrivez une date qui existe, comme %{example}.",
  timeExample: "Écrivez l’heure ainsi : %{example}",
  use: "Choisir %{value}",
  removeDate: "Retirer la date",
  notSet: "Non définie",
  earlier: "Avant",
  later: "Après",
  chooseYear: "%{period}, choisir l’année",
  hour: "Heure",
  minute: "Minutes",
  dayPeriod: "Moment de la journée",
  am: "AM",
  pm: "PM",
};
