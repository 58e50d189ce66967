import type { Translation } from "../../translationTypes";
import type { money as english } from "../en/money";

export const money: Translation<typeof english> = {
  amount: "Montant",
  currency: "Devise",
  searchCurrencies: "Nom, code ou symbole",
  suggestedCurrencies: "Suggestions",
  otherCurrencies: "Autres devises",
  noCurrency: {
    title: "Aucune devise trouvée",
    message: "Essayez son code à trois lettres, comme USD.",
    action: "Voir toutes les devises",
  },
  errors: {
    empty: "Indiquez le montant.",
    negative: "Écrivez le montant sans signe moins.",
    zero: "Indiquez un nombre supérieur à 0.",
    malformed: "Écrivez le nombre comme ceci : %{example}.",
    noDecimals: "Cette devise n’a pas de décimales. Indiquez un nombre entier.",
    tooManyDecimals: "Utilisez %{digits} décimales au maximum.",
    tooLarge: "Le maximum est de %{maximum}.",
    ambiguous: "Voulez-vous dire %{first} ou %{second} ? Saisissez-le ainsi.",
  },
};
