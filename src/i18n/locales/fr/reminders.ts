import type { Translation } from "../../translationTypes";
import type { reminders as english } from "../en/reminders";

export const reminders: Translation<typeof english> = {
  title: "Rappels",
  hint: {
    once: "Rappel le %{date} à %{time}.",
    thenOnDate: "Rappel le %{date} à %{time}, puis le %{nextDate}.",
    thenAtTime: "Rappel le %{date} à %{time}, puis à %{nextTime}.",
    thenOnDateAtTime: "Rappel le %{date} à %{time}, puis le %{nextDate} à %{nextTime}.",
    passed: "Pas de rappel : l’heure est déjà passée.",
    earlyOmitted: "Pas de rappel anticipé, pour éviter toute confusion avec la dose précédente.",
    off: "Votre téléphone ne l’affichera qu’une fois les rappels activés dans les Réglages de Nidelo.",
  },
  actions: {
    done: "Fait",
    snooze: "Rappeler dans 15 min",
  },
  notification: {
    dayAndTime: "%{date} à %{time}",
    earlyTitle: "À venir : %{title}",
    earlyMedicine: "Ce n’est pas encore l’heure. Dose prévue %{when}.",
    again: "Toujours sur votre liste : %{when}",
    againMedicine: "Déjà pris ? Touchez simplement « Fait ». Il s’agit de la même dose : %{when}.",
    beforeExpiry: "Expire le %{date}.",
    onExpiry: "Expire aujourd’hui, le %{date}.",
    lockedTitle: "Un document est à vérifier",
    lockedBody: "Ouvrez Nidelo pour voir lequel.",
    warranty: "La garantie expire le %{date}.",
    openAppTitle: "D’autres rappels vous attendent",
    openAppBody: "Ouvrez Nidelo pour voir la suite et continuer à les recevoir.",
    testTitle: "Les rappels fonctionnent",
    testBody: "C’est ainsi que Nidelo vous préviendra.",
  },
  permission: {
    title: "Activer les rappels ?",
    message: "Pour vous prévenir à temps, Nidelo a besoin de l’autorisation d’afficher des notifications.",
  },
  banner: {
    off: "Les rappels sont désactivés. Les tâches sont enregistrées, mais votre téléphone ne vous préviendra pas.",
    blocked:
      "Votre téléphone masque les rappels. Dans ses réglages, ouvrez Notifications et activez « Rappels ».",
    failed: "Votre téléphone n’a pas pu programmer certains rappels. Tout reste enregistré.",
    turnOn: "Activer",
  },
  settings: {
    defaultTime: "Rappel des tâches sans heure",
    notifications: "Notifications",
    on: "Activées",
    off: "Désactivées",
    sendTest: "Envoyer un rappel d’essai",
    testSent: "Un rappel d’essai arrive dans quelques secondes.",
    testNeedsPermission: "Activez d’abord les notifications, puis réessayez.",
    testFailed: "Votre téléphone n’a pas pu programmer le rappel d’essai. Réessayez dans un instant.",
  },
  help: {
    title: "Si un rappel est en retard",
    introduction:
      "C’est votre téléphone qui affiche les rappels, et certains réglages peuvent les retenir. Leur nom varie un peu selon le modèle.",
    tips: {
      sound: {
        title: "Autorisez le son",
        text: "Les modes Silencieux, Ne pas déranger et Concentration font taire les rappels. Ajoutez Nidelo aux apps autorisées.",
      },
      summary: {
        title: "Choisissez l’envoi immédiat",
        text: "Si vous utilisez le résumé programmé, choisissez l’envoi immédiat dans les notifications de Nidelo.",
      },
      battery: {
        title: "Levez les restrictions de batterie",
        text: "Dans les réglages de l’app Nidelo, ouvrez Batterie et choisissez « Sans restriction ».",
      },
      hibernation: {
        title: "Évitez la mise en veille de Nidelo",
        text: "Android suspend les apps inutilisées pendant des mois. Dans les réglages de l’app Nidelo, désactivez « Suspendre l’activité si inutilisée ». Après un arrêt forcé, rouvrez Nidelo.",
      },
      openApp: {
        title: "Ouvrez Nidelo de temps en temps",
        text: "Un téléphone ne garde qu’un nombre limité de rappels, et chaque ouverture programme les suivants. Ouvrez aussi l’app en voyage, pour qu’ils suivent l’heure locale.",
      },
    },
  },
};
