import type { Translation } from "../../translationTypes";
import type { search as english } from "../en/search";

export const search: Translation<typeof english> = {
  label: "Buscar en todo",
  firstUse: {
    title: "¿Qué buscas?",
    message: "Encuentra una tarea, un artículo o un recibo por su nombre o su nota.",
    messageWithDocuments:
      "Encuentra una tarea, un artículo, un recibo o un documento por su nombre o su nota.",
  },
  noResults: {
    title: "Sin resultados",
    message: "Prueba con otra palabra o solo con una parte.",
  },
  noUnlockedResults: "Sin resultados fuera de tus documentos.",
  resultCount: {
    one: "%{count} resultado",
    other: "%{count} resultados",
  },
  showAll: "Ver todo (%{count})",
};
