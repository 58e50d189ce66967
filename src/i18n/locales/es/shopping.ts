import type { Translation } from "../../translationTypes";
import type { shopping as english } from "../en/shopping";

export const shopping: Translation<typeof english> = {
  newList: "Nueva lista",
  startList: "Crear una lista de la compra",
  noLists: {
    title: "Aún no hay listas",
    message: "Apunta lo que necesitas y márcalo en la tienda.",
  },
  moreLists: {
    one: "%{count} lista más",
    other: "%{count} listas más",
  },
  progress: "Marcados: %{checkedCount} de %{itemCount}",
  namesAndMore: "%{names} y %{count} más",
  noItemsYet: "Aún está vacía",
  inBasket: "En la cesta",
  allInBasket: "Todo en la cesta",
  noItems: {
    title: "¿Qué necesitas?",
    message: "Escribe un artículo abajo o pega una lista entera.",
  },
  menu: {
    open: "Más",
    openFor: "Más opciones de «%{name}»",
    clearChecked: "Quitar los marcados",
    uncheckAll: "Desmarcar todo",
    rename: "Renombrar la lista",
    delete: "Eliminar la lista",
  },
  clearQuestion: {
    one: "¿Quitar %{count} artículo marcado?",
    other: "¿Quitar %{count} artículos marcados?",
  },
  cleared: {
    one: "%{count} artículo quitado",
    other: "%{count} artículos quitados",
  },
  added: {
    one: "%{count} artículo añadido",
    other: "%{count} artículos añadidos",
  },
  uncheckedAll: "Se ha desmarcado todo",
  shareFailed: "No se ha podido compartir. Vuelve a intentarlo.",
  listForm: {
    name: "Nombre de la lista",
    nameRequired: "Ponle un nombre a la lista.",
    create: "Crear lista",
  },
  itemForm: {
    title: "Editar artículo",
    openFor: "Editar «%{name}»",
    name: "Artículo",
    nameRequired: "Escribe el nombre del artículo.",
    quantity: "Cantidad",
    unit: "Unidad",
  },
  addBar: {
    label: "Añadir un artículo",
    placeholder: "Por ejemplo, «2 l de leche»",
    addSuggestion: "Añadir %{name}",
    rejected: {
      one: "Esta línea aún no está en la lista. %{reason}",
      other: "%{count} líneas aún no están en la lista. Sobre la primera: %{reason}",
    },
  },
};
