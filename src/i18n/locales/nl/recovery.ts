import type { Translation } from "../../translationTypes";
import type { recovery as english } from "../en/recovery";

export const recovery: Translation<typeof english> = {
  failures: {
    unreadable: {
      title: "Je gegevens konden niet worden geopend",
      message: "Nidelo heeft niets gewijzigd of verwijderd. Je telefoon opnieuw opstarten helpt vaak.",
    },
    missingIndex: {
      title: "Een deel van je gegevens ontbreekt",
      message:
        "Nidelo vond maar een deel, misschien doordat het terugzetten van een back-up is onderbroken. Wat er nog is, blijft staan.",
    },
    newerVersion: {
      title: "Nidelo heeft een update nodig",
      message:
        "Je gegevens komen uit een nieuwere versie. Alles is er nog, en je kunt er weer bij zodra je de app bijwerkt.",
    },
  },
  retryFailed: "Je gegevens kunnen nog steeds niet worden geopend.",
  export: "Exporteren wat leesbaar is",
  exportReady: "Dit was nog te lezen",
  recoveredList: "Herstelde artikelen",
  recoveredPhoto: "Herstelde foto %{number}",
  startAgain: {
    action: "Opnieuw beginnen",
    question: "Opnieuw beginnen met een lege app?",
    explanation:
      "Wat er nog is, ook foto’s, wordt voorgoed verwijderd. Exporteer het eerst als je het wilt bewaren.",
    confirm: "Verwijderen en opnieuw beginnen",
  },
  invalidRecords: {
    one: "%{count} item is niet te lezen. Je ziet het niet en krijgt er geen herinnering voor. De rest is in orde.",
    other:
      "%{count} items zijn niet te lezen. Je ziet ze niet en krijgt er geen herinnering voor. De rest is in orde.",
  },
};
