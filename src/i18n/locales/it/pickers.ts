import type { Translation } from "../../translationTypes";
import type { pickers as english } from "../en/pickers";

export const pickers: Translation<typeof english> = {
  typeDate: "Scrivi una data",
  typeTime: "Scrivi un orario",
  dateExample: "Scrivi una data esistente, come %{example}.",
  timeExample: "Scrivi l’orario così: %{example}",
  use: "Scegli %{value}",
  removeDate: "Rimuovi la data",
  notSet: "Non impostata",
  earlier: "Prima",
  later: "Dopo",
  chooseYear: "%{period}, scegli l’anno",
  hour: "Ora",
  minute: "Minuti",
  dayPeriod: "Parte del giorno",
  am: "AM",
  pm: "PM",
};
