import type { Translation } from "../../translationTypes";
import type { home as english } from "../en/home";

export const home: Translation<typeof english> = {
  greetings: {
    morning: "Buenos días",
    afternoon: "Buenas tardes",
    evening: "Buenas noches",
  },
  addMenu: {
    title: "¿Qué quieres añadir?",
    task: "Tarea",
    list: "Lista de la compra",
    receipt: "Recibo",
    document: "Documento",
  },
  addReminder: "Nuevo recordatorio",
  call: {
    label: "Llamada de emergencia",
    setUp: "Elige a quién llamar",
    failedTitle: "La app Teléfono no se ha abierto",
    failedMessage: "Llama a este número desde cualquier teléfono:",
  },
};
