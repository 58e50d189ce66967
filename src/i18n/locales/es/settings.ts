import type { Translation } from "../../translationTypes";
import type { settings as english } from "../en/settings";

export const settings: Translation<typeof english> = {
  sections: {
    general: "General",
    look: "Aspecto",
    data: "Tus datos",
    about: "Acerca de",
  },
  mode: "Modo",
  modes: {
    student: {
      name: "Estudiante",
      description: "Deberes, exámenes, compras y gastos",
    },
    everyday: {
      name: "Día a día",
      description: "Facturas, compras, recibos y documentos",
    },
    simple: {
      name: "Sencillo",
      description: "Letra grande, botones grandes y llamada con un toque",
    },
  },
  language: "Idioma",
  theme: "Claro u oscuro",
  themes: {
    light: "Claro",
    dark: "Oscuro",
    system: "Sistema",
  },
  colour: "Color",
  colours: {
    sky: "Cielo",
    teal: "Verde azulado",
    sage: "Salvia",
    olive: "Oliva",
    honey: "Miel",
    clay: "Arcilla",
    rose: "Rosa",
    plum: "Ciruela",
    lavender: "Lavanda",
    slate: "Pizarra",
  },
  textSize: "Tamaño del texto",
  textSizes: {
    normal: "Normal",
    large: "Grande",
    extraLarge: "Muy grande",
  },
  highContrast: "Contraste alto",
  simpleLook: "El modo Sencillo siempre usa letra grande y contraste alto.",
  confirmDelete: "Preguntar antes de eliminar",
  contact: {
    title: "Contacto de emergencia",
    explanation: "Para el botón de llamada del modo Sencillo",
    name: "Nombre",
    phone: "Número de teléfono",
    phoneMissing: "Añade el teléfono de esta persona.",
    phoneUnreadable: "Escribe un solo número completo, sin letras.",
  },
  version: "Versión %{version}",
  privacy:
    "Tus tareas, listas, recibos, documentos y fotos se quedan en este teléfono. Nidelo no tiene cuenta, anuncios ni conexión a internet. Solo sale lo que compartes o guardas en una copia de seguridad.",
};
