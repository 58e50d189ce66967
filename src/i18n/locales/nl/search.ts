import type { Translation } from "../../translationTypes";
import type { search as english } from "../en/search";

export const search: Translation<typeof english> = {
  label: "Overal zoeken",
  firstUse: {
    title: "Wat zoek je?",
    message: "Vind een taak, artikel of bon op naam of notitie.",
    messageWithDocuments: "Vind een taak, artikel, bon of document op naam of notitie.",
  },
  noResults: {
    title: "Niets gevonden",
    message: "Probeer een ander woord, of een deel ervan.",
  },
  noUnlockedResults: "Niets gevonden buiten je documenten.",
  resultCount: {
    one: "%{count} resultaat",
    other: "%{count} resultaten",
  },
  showAll: "Alle %{count} tonen",
};
