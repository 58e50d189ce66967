import type { Translation } from "../../translationTypes";
import type { recovery as english } from "../en/recovery";

export const recovery: Translation<typeof english> = {
  failures: {
    unreadable: {
      title: "Nie udało się otworzyć danych",
      message: "Nic nie zostało zmienione ani usunięte. Często pomaga ponowne uruchomienie telefonu.",
    },
    missingIndex: {
      title: "Brakuje części danych",
      message:
        "Udało się znaleźć tylko ich część, być może po przerwanym przywracaniu. To, co zostało, jest nienaruszone.",
    },
    newerVersion: {
      title: "Nidelo wymaga aktualizacji",
      message: "Dane zapisała nowsza wersja. Wszystkie nadal tu są i otworzą się po aktualizacji aplikacji.",
    },
  },
  retryFailed: "Danych nadal nie da się otworzyć.",
  export: "Eksportuj to, co da się odczytać",
  exportReady: "To udało się odczytać",
  recoveredList: "Odzyskane produkty",
  recoveredPhoto: "Odzyskane zdjęcie %{number}",
  startAgain: {
    action: "Zacznij od nowa",
    question: "Zacząć od nowa z pustą aplikacją?",
    explanation:
      "To, co zostało, także zdjęcia, zostanie usunięte na zawsze. Aby to zachować, najpierw zrób eksport.",
    confirm: "Usuń i zacznij od nowa",
  },
  invalidRecords: {
    one: "Nie da się odczytać %{count} wpisu, więc go nie widać i nie ma dla niego przypomnień. Reszta jest w porządku.",
    few: "Nie da się odczytać %{count} wpisów, więc ich nie widać i nie ma dla nich przypomnień. Reszta jest w porządku.",
    many: "Nie da się odczytać %{count} wpisów, więc ich nie widać i nie ma dla nich przypomnień. Reszta jest w porządku.",
    other:
      "Nie da się odczytać %{count} wpisu, więc go nie widać i nie ma dla niego przypomnień. Reszta jest w porządku.",
  },
};
