import type { Translation } from "../../translationTypes";
import type { receipts as english } from "../en/receipts";

export const receipts: Translation<typeof english> = {
  new: "Nuevo recibo",
  add: "Añadir un recibo",
  edit: "Editar recibo",
  save: "Guardar recibo",
  count: {
    one: "%{count} recibo",
    other: "%{count} recibos",
  },
  shop: "Tienda",
  shopRequired: "Añade el nombre de la tienda.",
  useShop: "Usar %{shop}",
  category: "Categoría",
  month: "Mes",
  categories: {
    food: "Comida",
    household: "Hogar",
    clothing: "Ropa",
    electronics: "Electrónica",
    health: "Salud",
    transport: "Transporte",
    leisure: "Ocio",
    other: "Otros",
  },
  search: "Buscar tienda o nota",
  filters: {
    allCategories: "Todas las categorías",
    allMonths: "Todos los meses",
    allCurrencies: "Todas las monedas",
    warrantyActive: "En garantía",
  },
  empty: {
    title: "Aún no hay recibos",
    message: "Guarda una foto de cada uno y lo tendrás a mano si necesitas la garantía.",
  },
  noResults: {
    title: "Ningún recibo coincide",
    message: "Prueba con otra palabra o con menos filtros.",
    action: "Ver todos los recibos",
  },
  warranty: {
    ends: "Fin de la garantía",
    length: "Duración de la garantía",
    none: "Ninguna",
    years: {
      one: "%{count} año",
      other: "%{count} años",
    },
    until: "Garantía hasta %{date}",
    ended: "Garantía vencida",
    beforeDate: "Elige un día a partir de la fecha del recibo.",
    remind: "Avisarme %{days} días antes",
    remindDescription: "Entonces también se verá en Inicio.",
    ending: {
      one: "%{count} garantía vence pronto",
      other: "%{count} garantías vencen pronto",
    },
  },
  export: {
    label: "Exportar como CSV",
    title: {
      one: "Exportar %{count} recibo",
      other: "Exportar %{count} recibos",
    },
    message:
      "Lo que muestra la lista se convierte en un archivo CSV para tu hoja de cálculo. No incluye las fotos.",
    share: "Compartir el archivo",
    save: "Guardar en una carpeta",
    saved: "Archivo CSV guardado",
    failed: "No se ha podido exportar. Comprueba que queda espacio en el teléfono y vuelve a intentarlo.",
  },
};
