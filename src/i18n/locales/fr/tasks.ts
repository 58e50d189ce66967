import type { Translation } from "../../translationTypes";
import type { tasks as english } from "../en/tasks";

export const tasks: Translation<typeof english> = {
  newTask: "Nouvelle tâche",
  addFirst: "Ajouter une tâche",
  allDay: "Toute la journée",
  snoozedUntil: "Nouveau rappel à %{time}",
  completedFor: "Pour le %{date}",
  ended: "Terminée",
  filters: {
    label: "Afficher",
    open: "À faire",
    completed: "Terminées",
  },
  groups: {
    overdue: "En retard",
    today: "Aujourd’hui",
    tomorrow: "Demain",
    thisWeek: "Cette semaine",
    later: "Plus tard",
  },
  categories: {
    homework: "Devoirs",
    exam: "Examen",
    bill: "Facture",
    medicine: "Médicament",
    appointment: "Rendez-vous",
    home: "Maison",
    subscription: "Abonnement",
    other: "Autre",
  },
  repeats: {
    none: "Jamais",
    daily: "Chaque jour",
    weekly: "Chaque semaine",
    monthly: "Chaque mois",
    yearly: "Chaque année",
  },
  every: {
    daily: {
      one: "Tous les jours",
      other: "Tous les %{count} jours",
    },
    weekly: {
      one: "Toutes les semaines",
      other: "Toutes les %{count} semaines",
    },
    monthly: {
      one: "Tous les mois",
      other: "Tous les %{count} mois",
    },
    yearly: {
      one: "Tous les ans",
      other: "Tous les %{count} ans",
    },
  },
  actions: {
    done: "Fait",
    reopen: "Pas fait",
    moveToToday: "Reporter à aujourd’hui",
    moveToTomorrow: "Reporter à demain",
    skip: "Ignorer cette fois",
  },
  skipQuestion: {
    title: {
      one: "Ignorer cette tâche pour cette fois ?",
      other: "Ignorer ces %{count} tâches pour cette fois ?",
    },
    message:
      "Un médicament régulier ne se reporte jamais, pas plus qu’une tâche qui revient déjà d’ici là. Les dates suivantes ne changent pas.",
  },
  empty: {
    title: "Pas encore de tâches",
    message: "Notez une tâche, et Nidelo vous la rappellera au bon moment.",
  },
  allDone: {
    title: "Tout est fait",
    message: "Rien ne vous attend. Profitez du calme.",
  },
  noCompleted: {
    title: "Rien de terminé pour l’instant",
    message: "Les tâches que vous cochez se retrouvent ici.",
  },
  card: {
    title: "À venir",
    overdue: {
      one: "%{count} en retard",
      other: "%{count} en retard",
    },
    more: {
      one: "%{count} autre tâche",
      other: "%{count} autres tâches",
    },
    addAnother: "Ajouter une tâche",
    nothingToday: "Rien à faire aujourd’hui.",
  },
  dose: {
    takenToday: "Pris aujourd’hui à %{time}",
    otherTakenToday: "Dose du %{doseDate} prise aujourd’hui à %{time}",
    takenOnOtherDay: "Dose du %{doseDate} prise le %{date} à %{time}",
  },
  whichDose: {
    title: "Quelle dose avez-vous prise ?",
    message:
      "Une dose précédente de « %{title} » n’est pas marquée comme prise, et ce n’est pas encore l’heure de celle d’aujourd’hui.",
  },
  laterDose: {
    title: "Cette dose n’est pas pour aujourd’hui",
    message:
      "La prochaine dose de « %{title} » est prévue le %{date}. Si vous la marquez comme prise maintenant, il n’y aura pas de rappel ce jour-là.",
    confirm: "Marquer celle du %{date} comme prise",
  },
  notices: {
    done: "« %{title} » : c’est fait",
    doneWithNext: "« %{title} » : c’est fait. Prochaine fois le %{date}.",
    reopened: "« %{title} » est de retour dans votre liste",
    snoozed: "« %{title} » : nouveau rappel à %{time}",
    skippedWithNext: "« %{title} » : pas cette fois. Prochaine fois le %{date}.",
    skipped: {
      one: "%{count} tâche ignorée",
      other: "%{count} tâches ignorées",
    },
    movedOne: {
      today: "« %{title} » passe à aujourd’hui",
      tomorrow: "« %{title} » passe à demain",
    },
    movedToToday: {
      one: "%{count} tâche reportée à aujourd’hui",
      other: "%{count} tâches reportées à aujourd’hui",
    },
    addToSpending: "Ajouter aux dépenses",
    addedToSpending: "Dépense ajoutée : %{amount}",
  },
};
