import type { Translation } from "../../translationTypes";
import type { onboarding as english } from "../en/onboarding";

export const onboarding: Translation<typeof english> = {
  step: "Passo %{current} di %{total}",
  language: {
    title: "Ti diamo il benvenuto",
    message: "Nidelo è un posto tranquillo per attività, spesa, scontrini e documenti.",
  },
  mode: {
    title: "In cosa possiamo aiutarti?",
    message: "Puoi cambiare quando vuoi, senza perdere nulla.",
  },
  currency: {
    title: "Quale valuta usi?",
    message: "Ogni scontrino può comunque avere la sua.",
  },
  contact: {
    title: "Chi chiameresti in un’emergenza?",
    message:
      "Questa persona avrà un grande tasto di chiamata nella tua Home. Puoi aggiungerla anche più tardi.",
  },
  privacy: "Nessun account. Tutto resta su questo telefono.",
  finish: "Inizia",
};
