import type { Translation } from "../../translationTypes";
import type { settings as english } from "../en/settings";

export const settings: Translation<typeof english> = {
  sections: {
    general: "Algemeen",
    look: "Weergave",
    data: "Je gegevens",
    about: "Over de app",
  },
  mode: "Modus",
  modes: {
    student: {
      name: "Studie",
      description: "Huiswerk, toetsen, boodschappen en uitgaven",
    },
    everyday: {
      name: "Dagelijks leven",
      description: "Rekeningen, boodschappen, bonnen en documenten",
    },
    simple: {
      name: "Eenvoudig",
      description: "Grote letters, grote knoppen en snel iemand bellen",
    },
  },
  language: "Taal",
  theme: "Licht of donker",
  themes: {
    light: "Licht",
    dark: "Donker",
    system: "Systeem",
  },
  colour: "Kleur",
  colours: {
    sky: "Hemelsblauw",
    teal: "Zeegroen",
    sage: "Salie",
    olive: "Olijf",
    honey: "Honing",
    clay: "Terracotta",
    rose: "Roze",
    plum: "Pruim",
    lavender: "Lavendel",
    slate: "Leisteen",
  },
  textSize: "Tekstgrootte",
  textSizes: {
    normal: "Normaal",
    large: "Groot",
    extraLarge: "Extra groot",
  },
  highContrast: "Hoog contrast",
  simpleLook: "De eenvoudige modus heeft altijd grote letters en hoog contrast.",
  confirmDelete: "Vragen vóór verwijderen",
  contact: {
    title: "Noodcontact",
    explanation: "Voor de belknop in de eenvoudige modus",
    name: "Naam",
    phone: "Telefoonnummer",
    phoneMissing: "Vul het telefoonnummer van deze persoon in.",
    phoneUnreadable: "Vul één volledig telefoonnummer in, zonder letters.",
  },
  version: "Versie %{version}",
  privacy:
    "Je taken, lijsten, bonnen, documenten en foto’s blijven op deze telefoon. Nidelo heeft geen account, geen reclame en geen internetverbinding. Alleen wat je deelt of in een back-up zet, verlaat de telefoon.",
};
