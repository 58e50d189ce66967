import type { Translation } from "../../translationTypes";
import type { documents as english } from "../en/documents";

export const documents: Translation<typeof english> = {
  new: "Nouveau document",
  needsALook: "À vérifier",
  allInOrder: "Tout est en ordre",
  nextExpiry: "Le prochain expire le %{date}.",
  moreToCheck: {
    one: "%{count} autre à vérifier",
    other: "%{count} autres à vérifier",
  },
  noExpiry: "Sans date d’expiration",
  ended: "A pris fin le %{date}",
  lastDay: "Dernier jour aujourd’hui",
  daysLeft: {
    one: "Encore %{count} jour",
    other: "Encore %{count} jours",
  },
  numberEndsIn: "numéro se terminant par %{suffix}",
  statuses: {
    valid: "Valide",
    expiresSoon: "Expire bientôt",
    expired: "Expiré",
  },
  types: {
    passport: "Passeport",
    id_card: "Carte d’identité",
    driving_licence: "Permis de conduire",
    insurance: "Assurance",
    vehicle: "Véhicule",
    health: "Santé",
    contract: "Contrat",
    other: "Autre",
  },
  empty: {
    title: "Vos papiers, au même endroit",
    message: "Ajoutez un passeport, un permis ou une assurance : Nidelo vous prévient avant l’expiration.",
    action: "Ajouter un document",
  },
  editor: {
    heading: "Document",
    save: "Enregistrer le document",
    type: "Type",
    title: "Titre",
    titleMissing: "Ajoutez un titre, ou choisissez un type ci-dessus.",
    number: "Numéro",
    show: "Afficher",
    showNumber: "Afficher le numéro",
    hide: "Masquer",
    hideNumber: "Masquer le numéro",
    expiry: "Date d’expiration",
    inYears: {
      one: "Dans %{count} an",
      other: "Dans %{count} ans",
    },
    lead: "Rappel",
    daysBefore: {
      one: "%{count} jour avant",
      other: "%{count} jours avant",
    },
    remindOnExpiry: "Me le rappeler aussi le jour de l’expiration",
    backPhoto: "Photo du verso",
  },
  renewal: {
    question: "Vous avez déjà le nouveau ?",
    action: "Renouvelé",
    description: "Mettre à jour la date, le numéro et la photo",
    introduction:
      "Indiquez la nouvelle date pour « %{title} ». Modifiez le numéro et la photo s’ils ont changé.",
    expiry: "Nouvelle expiration",
    dateMissing: "Indiquez la nouvelle date d’expiration.",
    datePassed: "Cette date est déjà passée. Vérifiez l’année.",
    saved: "Document renouvelé : « %{title} »",
  },
};
