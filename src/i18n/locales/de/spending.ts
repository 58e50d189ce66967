import type { Translation } from "../../translationTypes";
import type { spending as english } from "../en/spending";

export const spending: Translation<typeof english> = {
  chooseMonth: "%{month}, Monat wählen",
  thisMonth: "Dieser Monat",
  chart: "Ausgaben über sechs Monate",
  change: {
    less: "%{amount} weniger als im %{month}",
    more: "%{amount} mehr als im %{month}",
    same: "Genauso viel wie im %{month}",
  },
  empty: {
    title: "Keine Belege in diesem Monat",
    message: "Füge einen hinzu und sieh, wohin dein Geld geht.",
  },
  budget: {
    label: "Budget",
    title: "Monatsbudget",
    set: "Monatsbudget festlegen",
    explanation: "Es beginnt jeden Monat neu. Nur Belege in dieser Währung zählen.",
    remove: "Budget entfernen",
    left: "Noch %{amount} übrig",
    over: "%{amount} über dem Budget",
  },
  recurring: {
    title: "Laufende Kosten",
    perMonth: "%{amount} im Monat",
    billCount: {
      one: "%{count} Rechnung oder Abo",
      other: "%{count} Rechnungen und Abos",
    },
    explanation:
      "Ein Durchschnitt aus deinen wiederkehrenden Aufgaben. Zur Summe zählt eine Rechnung erst, wenn du sie als Ausgabe erfasst.",
  },
};
