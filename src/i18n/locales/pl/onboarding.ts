import type { Translation } from "../../translationTypes";
import type { onboarding as english } from "../en/onboarding";

export const onboarding: Translation<typeof english> = {
  step: "Krok %{current} z %{total}",
  language: {
    title: "Witaj w Nidelo",
    message: "Spokojne miejsce na zadania, zakupy, paragony i dokumenty.",
  },
  mode: {
    title: "W czym możemy pomóc?",
    message: "Możesz to zmienić w każdej chwili. Nic przy tym nie zginie.",
  },
  currency: {
    title: "Jakiej waluty używasz?",
    message: "Dla każdego paragonu możesz wybrać inną.",
  },
  contact: {
    title: "Do kogo dzwonić w nagłej sytuacji?",
    message: "Na ekranie Start pojawi się duży przycisk połączenia z tą osobą. Możesz ją też dodać później.",
  },
  privacy: "Bez konta. Wszystko zostaje w tym telefonie.",
  finish: "Zaczynamy",
};
