import type { Translation } from "../../translationTypes";
import type { receipts as english } from "../en/receipts";

export const receipts: Translation<typeof english> = {
  new: "Nouveau reçu",
  add: "Ajouter un reçu",
  edit: "Modifier le reçu",
  save: "Enregistrer le reçu",
  count: {
    one: "%{count} reçu",
    other: "%{count} reçus",
  },
  shop: "Magasin",
  shopRequired: "Indiquez le nom du magasin.",
  useShop: "Choisir %{shop}",
  category: "Catégorie",
  month: "Mois",
  categories: {
    food: "Alimentation",
    household: "Maison",
    clothing: "Vêtements",
    electronics: "Électronique",
    health: "Santé",
    transport: "Transports",
    leisure: "Loisirs",
    other: "Autre",
  },
  search: "Magasin ou note",
  filters: {
    allCategories: "Toutes les catégories",
    allMonths: "Tous les mois",
    allCurrencies: "Toutes les devises",
    warrantyActive: "Sous garantie",
  },
  empty: {
    title: "Pas encore de reçus",
    message: "Gardez-les en photo : ils seront là le jour où la garantie servira.",
  },
  noResults: {
    title: "Aucun reçu ne correspond",
    message: "Essayez un autre mot ou moins de filtres.",
    action: "Voir tous les reçus",
  },
  warranty: {
    ends: "Fin de garantie",
    length: "Durée de la garantie",
    none: "Aucune",
    years: {
      one: "%{count} an",
      other: "%{count} ans",
    },
    until: "Fin de garantie : %{date}",
    ended: "Garantie expirée",
    beforeDate: "Choisissez un jour à partir de la date du reçu.",
    remind: "Me prévenir %{days} jours avant",
    remindDescription: "Elle s’affiche alors aussi sur l’accueil.",
    ending: {
      one: "%{count} garantie expire bientôt",
      other: "%{count} garanties expirent bientôt",
    },
  },
  export: {
    label: "Exporter en CSV",
    title: {
      one: "Exporter %{count} reçu",
      other: "Exporter %{count} reçus",
    },
    message: "La liste affichée devient un fichier CSV pour votre tableur. Les photos n’y figurent pas.",
    share: "Partager le fichier",
    save: "Enregistrer dans un dossier",
    saved: "Fichier CSV enregistré",
    failed: "L’export n’a pas abouti. Vérifiez qu’il reste de la place sur votre téléphone, puis réessayez.",
  },
};
