import type { Translation } from "../../translationTypes";
import type { shopping as english } from "../en/shopping";

export const shopping: Translation<typeof english> = {
  newList: "Nouvelle liste",
  startList: "Créer une liste de courses",
  noLists: {
    title: "Pas encore de liste",
    message: "Notez ce qu’il vous faut, puis cochez-le en magasin.",
  },
  moreLists: {
    one: "%{count} autre liste",
    other: "%{count} autres listes",
  },
  progress: "Cochés : %{checkedCount} sur %{itemCount}",
  namesAndMore: "%{names} et %{count} de plus",
  noItemsYet: "Encore vide",
  inBasket: "Dans le panier",
  allInBasket: "Tout est dans le panier",
  noItems: {
    title: "Que vous faut-il ?",
    message: "Saisissez un article ci-dessous ou collez toute une liste.",
  },
  menu: {
    open: "Plus",
    openFor: "Plus d’options pour « %{name} »",
    clearChecked: "Retirer les articles cochés",
    uncheckAll: "Tout décocher",
    rename: "Renommer la liste",
    delete: "Supprimer la liste",
  },
  clearQuestion: {
    one: "Retirer %{count} article coché ?",
    other: "Retirer %{count} articles cochés ?",
  },
  cleared: {
    one: "%{count} article retiré",
    other: "%{count} articles retirés",
  },
  added: {
    one: "%{count} article ajouté",
    other: "%{count} articles ajoutés",
  },
  uncheckedAll: "Tout est décoché",
  shareFailed: "Le menu de partage ne s’est pas ouvert. Réessayez.",
  listForm: {
    name: "Nom de la liste",
    nameRequired: "Donnez un nom à la liste.",
    create: "Créer la liste",
  },
  itemForm: {
    title: "Modifier l’article",
    openFor: "Modifier « %{name} »",
    name: "Article",
    nameRequired: "Indiquez le nom de l’article.",
    quantity: "Quantité",
    unit: "Unité",
  },
  addBar: {
    label: "Ajouter un article",
    placeholder: "Par exemple « 2 l de lait »",
    addSuggestion: "Ajouter %{name}",
    rejected: {
      one: "Cette ligne n’est pas encore dans la liste. %{reason}",
      other: "%{count} lignes ne sont pas encore dans la liste. Pour la première : %{reason}",
    },
  },
};
