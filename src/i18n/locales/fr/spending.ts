import type { Translation } from "../../translationTypes";
import type { spending as english } from "../en/spending";

export const spending: Translation<typeof english> = {
  chooseMonth: "%{month}, choisir un mois",
  thisMonth: "Ce mois-ci",
  chart: "Dépenses sur six mois",
  change: {
    less: "%{amount} de moins qu’en %{month}",
    more: "%{amount} de plus qu’en %{month}",
    same: "Autant qu’en %{month}",
  },
  empty: {
    title: "Aucun reçu pour ce mois",
    message: "Ajoutez-en un pour voir où va votre argent.",
  },
  budget: {
    label: "Budget",
    title: "Budget mensuel",
    set: "Définir un budget mensuel",
    explanation: "Il repart de zéro chaque mois. Seuls les reçus dans cette devise comptent.",
    remove: "Retirer le budget",
    left: "Il reste %{amount}",
    over: "Budget dépassé de %{amount}",
  },
  recurring: {
    title: "Factures récurrentes",
    perMonth: "%{amount} par mois",
    billCount: {
      one: "%{count} facture ou abonnement",
      other: "%{count} factures et abonnements",
    },
    explanation:
      "Une moyenne de vos tâches récurrentes. Une facture compte dans les totaux une fois ajoutée aux dépenses.",
  },
};
