import type { Translation } from "../../translationTypes";
import type { spending as english } from "../en/spending";

export const spending: Translation<typeof english> = {
  chooseMonth: "%{month}, wybierz miesiąc",
  thisMonth: "Bieżący miesiąc",
  chart: "Wydatki z sześciu miesięcy",
  change: {
    less: "O %{amount} mniej niż miesiąc wcześniej (%{month})",
    more: "O %{amount} więcej niż miesiąc wcześniej (%{month})",
    same: "Tyle samo, ile miesiąc wcześniej (%{month})",
  },
  empty: {
    title: "Brak paragonów w tym miesiącu",
    message: "Dodaj paragon, aby zobaczyć, na co idą pieniądze.",
  },
  budget: {
    label: "Budżet",
    title: "Budżet miesięczny",
    set: "Ustaw budżet miesięczny",
    explanation: "Odnawia się co miesiąc. Liczą się tylko paragony w tej walucie.",
    remove: "Usuń budżet",
    left: "Zostało %{amount}",
    over: "%{amount} ponad budżet",
  },
  recurring: {
    title: "Stałe opłaty",
    perMonth: "%{amount} miesięcznie",
    billCount: {
      one: "%{count} rachunek lub subskrypcja",
      few: "%{count} rachunki i subskrypcje",
      many: "%{count} rachunków i subskrypcji",
      other: "%{count} rachunku i subskrypcji",
    },
    explanation: "To średnia z zadań cyklicznych. Rachunek wlicza się do sumy, gdy dodasz go do wydatków.",
  },
};
