import type { Translation } from "../../translationTypes";
import type { taskEditor as english } from "../en/taskEditor";

export const taskEditor: Translation<typeof english> = {
  editTitle: "Modifier la tâche",
  save: "Enregistrer la tâche",
  title: "Que faut-il faire ?",
  category: "Catégorie",
  moreCategories: "Plus…",
  when: "Quand",
  nextWeek: "Dans une semaine",
  repeat: "Répéter",
  notes: "Notes",
  movedTo: "Reportée cette fois seulement : %{when}",
  interval: {
    daily: "Intervalle en jours",
    weekly: "Intervalle en semaines",
    monthly: "Intervalle en mois",
    yearly: "Intervalle en années",
  },
  weekdays: "Ces jours-là",
  until: "Date de fin",
  endsOnSave: "Il ne reste rien à faire jusqu’à cette date. Enregistrer met fin à la tâche.",
  rule: {
    onWeekdays: "%{every} : %{weekdays}",
    onDay: "%{every}, le %{day}",
    onDayOrLast: "%{every}, le %{day} ou le dernier jour d’un mois plus court",
    onDate: "%{every}, le %{date}",
    until: "%{rule}, jusqu’au %{date}",
  },
  earlyReminder: {
    label: "Rappel anticipé",
    none: "Aucun",
    hour: "1 heure avant",
    day: "1 jour avant",
    threeDays: "3 jours avant",
    week: "1 semaine avant",
  },
  addTime: "Ajouter une heure",
  alsoAt: "Aussi à %{time}",
  removeTime: "Retirer",
  remindAgain: "Second rappel",
  remindAgainDescription: "Après 30 minutes, si ce n’est pas fait",
  doseAlreadyTaken:
    "Une dose est déjà marquée comme prise pour ce jour. Avec cette date, elle serait de nouveau à prendre.",
  history: {
    title: "Dernières doses",
    takenAt: "Pris à %{time}",
    takenOn: "Pris le %{date} à %{time}",
  },
  errors: {
    title: "Indiquez ce qu’il faut faire.",
    interval: "Indiquez un nombre entier de 1 à %{maximum}.",
    until: "Choisissez une date de fin qui ne précède pas celle de la tâche.",
  },
};
