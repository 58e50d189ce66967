import type { Translation } from "../../translationTypes";
import type { onboarding as english } from "../en/onboarding";

export const onboarding: Translation<typeof english> = {
  step: "Paso %{current} de %{total}",
  language: {
    title: "Te damos la bienvenida",
    message: "Nidelo es un lugar tranquilo para tus tareas, compras, recibos y documentos.",
  },
  mode: {
    title: "¿En qué te ayudamos?",
    message: "Puedes cambiarlo cuando quieras, sin perder nada.",
  },
  currency: {
    title: "¿Qué moneda usas?",
    message: "Cada recibo puede tener la suya.",
  },
  contact: {
    title: "¿A quién llamarías en una emergencia?",
    message:
      "Esta persona tendrá un gran botón de llamada en tu pantalla de inicio. También puedes añadirla más tarde.",
  },
  privacy: "Sin cuenta. Todo se queda en este teléfono.",
  finish: "Empezar",
};
