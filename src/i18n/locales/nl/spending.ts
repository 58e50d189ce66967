import type { Translation } from "../../translationTypes";
import type { spending as english } from "../en/spending";

export const spending: Translation<typeof english> = {
  chooseMonth: "%{month}, kies een maand",
  thisMonth: "Deze maand",
  chart: "Uitgaven van zes maanden",
  change: {
    less: "%{amount} minder dan in %{month}",
    more: "%{amount} meer dan in %{month}",
    same: "Evenveel als in %{month}",
  },
  empty: {
    title: "Geen bonnen in deze maand",
    message: "Voeg er een toe en zie waar je geld heen gaat.",
  },
  budget: {
    label: "Budget",
    title: "Maandbudget",
    set: "Maandbudget instellen",
    explanation: "Het begint elke maand opnieuw. Alleen bonnen in deze valuta tellen mee.",
    remove: "Budget verwijderen",
    left: "Nog %{amount} over",
    over: "%{amount} boven budget",
  },
  recurring: {
    title: "Vaste lasten",
    perMonth: "%{amount} per maand",
    billCount: {
      one: "%{count} rekening of abonnement",
      other: "%{count} rekeningen en abonnementen",
    },
    explanation:
      "Een gemiddelde van je terugkerende taken. Een rekening telt mee in de totalen zodra je die aan je uitgaven toevoegt.",
  },
};
