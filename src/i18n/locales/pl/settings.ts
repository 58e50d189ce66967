import type { Translation } from "../../translationTypes";
import type { settings as english } from "../en/settings";

export const settings: Translation<typeof english> = {
  sections: {
    general: "Ogólne",
    look: "Wygląd",
    data: "Twoje dane",
    about: "O aplikacji",
  },
  mode: "Tryb",
  modes: {
    student: {
      name: "Nauka",
      description: "Prace domowe, egzaminy, zakupy i wydatki",
    },
    everyday: {
      name: "Na co dzień",
      description: "Rachunki, zakupy, paragony i dokumenty",
    },
    simple: {
      name: "Prosty",
      description: "Duży tekst, duże przyciski i szybkie dzwonienie",
    },
  },
  language: "Język",
  theme: "Jasny lub ciemny",
  themes: {
    light: "Jasny",
    dark: "Ciemny",
    system: "Systemowy",
  },
  colour: "Kolor",
  colours: {
    sky: "Błękit",
    teal: "Morski",
    sage: "Szałwia",
    olive: "Oliwka",
    honey: "Miód",
    clay: "Terakota",
    rose: "Róż",
    plum: "Śliwka",
    lavender: "Lawenda",
    slate: "Grafit",
  },
  textSize: "Rozmiar tekstu",
  textSizes: {
    normal: "Zwykły",
    large: "Duży",
    extraLarge: "Bardzo duży",
  },
  highContrast: "Wysoki kontrast",
  simpleLook: "Tryb prosty zawsze ma duży tekst i wysoki kontrast.",
  confirmDelete: "Pytaj przed usunięciem",
  contact: {
    title: "Kontakt alarmowy",
    explanation: "Do przycisku połączenia w trybie prostym",
    name: "Imię lub nazwa",
    phone: "Numer telefonu",
    phoneMissing: "Dodaj numer telefonu tej osoby.",
    phoneUnreadable: "Wpisz jeden pełny numer telefonu, bez liter.",
  },
  version: "Wersja %{version}",
  privacy:
    "Twoje zadania, listy, paragony, dokumenty i zdjęcia zostają w tym telefonie. Nidelo działa bez konta, bez reklam i bez połączenia z internetem. Poza telefon trafia tylko to, co udostępnisz lub zapiszesz w kopii zapasowej.",
};
