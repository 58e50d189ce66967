import type { Translation } from "../../translationTypes";
import type { settings as english } from "../en/settings";

export const settings: Translation<typeof english> = {
  sections: {
    general: "Général",
    look: "Apparence",
    data: "Vos données",
    about: "À propos",
  },
  mode: "Mode",
  modes: {
    student: {
      name: "Études",
      description: "Devoirs, examens, courses et dépenses",
    },
    everyday: {
      name: "Quotidien",
      description: "Factures, courses, reçus et documents",
    },
    simple: {
      name: "Simple",
      description: "Grand texte, gros boutons et appel en un geste",
    },
  },
  language: "Langue",
  theme: "Clair ou sombre",
  themes: {
    light: "Clair",
    dark: "Sombre",
    system: "Système",
  },
  colour: "Couleur",
  colours: {
    sky: "Ciel",
    teal: "Bleu canard",
    sage: "Sauge",
    olive: "Olive",
    honey: "Miel",
    clay: "Terre cuite",
    rose: "Rose",
    plum: "Prune",
    lavender: "Lavande",
    slate: "Ardoise",
  },
  textSize: "Taille du texte",
  textSizes: {
    normal: "Normale",
    large: "Grande",
    extraLarge: "Très grande",
  },
  highContrast: "Contraste élevé",
  simpleLook: "Le mode Simple affiche toujours un grand texte et un contraste élevé.",
  confirmDelete: "Confirmer avant de supprimer",
  contact: {
    title: "Contact d’urgence",
    explanation: "Pour le bouton d’appel du mode Simple",
    name: "Nom",
    phone: "Numéro de téléphone",
    phoneMissing: "Ajoutez le numéro de cette personne.",
    phoneUnreadable: "Écrivez un seul numéro complet, sans lettres.",
  },
  version: "Version %{version}",
  privacy:
    "Vos tâches, listes, reçus, documents et photos restent sur ce téléphone. Nidelo n’a ni compte, ni publicité, ni connexion à Internet. Seul ce que vous partagez ou sauvegardez en sort.",
};
