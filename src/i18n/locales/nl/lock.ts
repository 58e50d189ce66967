import type { Translation } from "../../translationTypes";
import type { lock as english } from "../en/lock";

export const lock: Translation<typeof english> = {
  prompt: "Ontgrendel je documenten",
  promptFailed: "Je telefoon kon niet controleren of jij het bent. Probeer het opnieuw.",
  unlock: "Ontgrendelen",
  title: "Je documenten zijn vergrendeld",
  message: "Open ze met je gezicht, vingerafdruk of toegangscode.",
  setting: {
    label: "Documenten vergrendelen",
    description: "Met je gezicht, vingerafdruk of toegangscode",
  },
  noPasscode: {
    title: "Je telefoon heeft eerst een toegangscode nodig",
    message:
      "Nidelo gebruikt de schermvergrendeling van je telefoon. Stel die in bij de instellingen van je telefoon en kom daarna terug.",
  },
};
