import type { Translation } from "../../translationTypes";
import type { onboarding as english } from "../en/onboarding";

export const onboarding: Translation<typeof english> = {
  step: "Stap %{current} van %{total}",
  language: {
    title: "Welkom bij Nidelo",
    message: "Eén rustige plek voor taken, boodschappen, bonnen en documenten.",
  },
  mode: {
    title: "Waar kunnen we je mee helpen?",
    message: "Je kunt dit altijd wijzigen. Er gaat dan niets verloren.",
  },
  currency: {
    title: "Welke valuta gebruik je?",
    message: "Per bon kun je ook een andere valuta kiezen.",
  },
  contact: {
    title: "Wie bel je in geval van nood?",
    message: "Voor deze persoon komt er een grote belknop op Start. Je kunt dit ook later invullen.",
  },
  privacy: "Geen account. Alles blijft op deze telefoon.",
  finish: "Aan de slag",
};
