import type { Translation } from "../../translationTypes";
import type { search as english } from "../en/search";

export const search: Translation<typeof english> = {
  label: "Szukaj wszędzie",
  firstUse: {
    title: "Czego szukasz?",
    message: "Znajdź zadanie, produkt lub paragon po nazwie albo notatce.",
    messageWithDocuments: "Znajdź zadanie, produkt, paragon lub dokument po nazwie albo notatce.",
  },
  noResults: {
    title: "Brak wyników",
    message: "Spróbuj innego słowa albo jego części.",
  },
  noUnlockedResults: "Poza dokumentami nic nie znaleziono.",
  resultCount: {
    one: "%{count} wynik",
    few: "%{count} wyniki",
    many: "%{count} wyników",
    other: "%{count} wyniku",
  },
  showAll: "Pokaż wszystkie (%{count})",
};
