import type { Translation } from "../../translationTypes";
import type { home as english } from "../en/home";

export const home: Translation<typeof english> = {
  greetings: {
    morning: "Bonjour",
    afternoon: "Bonjour",
    evening: "Bonsoir",
  },
  addMenu: {
    title: "Que voulez-vous ajouter ?",
    task: "Tâche",
    list: "Liste de courses",
    receipt: "Reçu",
    document: "Document",
  },
  addReminder: "Ajouter un rappel",
  call: {
    label: "Appel d’urgence",
    setUp: "Choisir qui appeler",
    failedTitle: "L’app Téléphone ne s’est pas ouverte",
    failedMessage: "Appelez ce numéro depuis n’importe quel téléphone :",
  },
};
