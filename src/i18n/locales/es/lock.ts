import type { Translation } from "../../translationTypes";
import type { lock as english } from "../en/lock";

export const lock: Translation<typeof english> = {
  prompt: "Desbloquea tus documentos",
  promptFailed: "El teléfono no ha podido comprobar que eres tú. Vuelve a intentarlo.",
  unlock: "Desbloquear",
  title: "Tus documentos están bloqueados",
  message: "Ábrelos con tu cara, tu huella o tu código.",
  setting: {
    label: "Bloquear documentos",
    description: "Con tu cara, tu huella o tu código",
  },
  noPasscode: {
    title: "Tu teléfono necesita antes un código",
    message:
      "Nidelo usa el bloqueo de pantalla de tu teléfono. Actívalo en los ajustes del teléfono y vuelve aquí.",
  },
};
