import type { Translation } from "../../translationTypes";
import type { lock as english } from "../en/lock";

export const lock: Translation<typeof english> = {
  prompt: "Odblokuj dokumenty",
  promptFailed: "Telefon nie mógł potwierdzić, że to ty. Spróbuj ponownie.",
  unlock: "Odblokuj",
  title: "Dokumenty są zablokowane",
  message: "Otworzysz je skanem twarzy, odciskiem palca lub kodem.",
  setting: {
    label: "Blokada dokumentów",
    description: "Skanem twarzy, odciskiem palca lub kodem",
  },
  noPasscode: {
    title: "Najpierw ustaw kod w telefonie",
    message: "Nidelo korzysta z blokady ekranu telefonu. Włącz ją w ustawieniach telefonu i wróć tutaj.",
  },
};
