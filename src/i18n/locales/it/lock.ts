import type { Translation } from "../../translationTypes";
import type { lock as english } from "../en/lock";

export const lock: Translation<typeof english> = {
  prompt: "Sblocca i tuoi documenti",
  promptFailed: "Il telefono non è riuscito a verificare che sei tu. Riprova.",
  unlock: "Sblocca",
  title: "I tuoi documenti sono bloccati",
  message: "Aprili con il volto, l’impronta o il codice.",
  setting: {
    label: "Blocca i documenti",
    description: "Con il volto, l’impronta o il codice",
  },
  noPasscode: {
    title: "Prima serve un codice sul telefono",
    message:
      "Nidelo usa il blocco schermo del telefono. Attivalo nelle impostazioni del telefono, poi torna qui.",
  },
};
