import type { Translation } from "../../translationTypes";
import type { reminders as english } from "../en/reminders";

export const reminders: Translation<typeof english> = {
  title: "Herinneringen",
  hint: {
    once: "Herinnering op %{date} om %{time}.",
    thenOnDate: "Herinnering op %{date} om %{time}, daarna op %{nextDate}.",
    thenAtTime: "Herinnering op %{date} om %{time}, daarna om %{nextTime}.",
    thenOnDateAtTime: "Herinnering op %{date} om %{time}, daarna op %{nextDate} om %{nextTime}.",
    passed: "Geen herinnering: het tijdstip is al voorbij.",
    earlyOmitted: "De herinnering vooraf vervalt, zodat je die niet verwart met de dosis ervoor.",
    off: "Je telefoon toont die pas als je herinneringen aanzet bij Instellingen.",
  },
  actions: {
    done: "Gedaan",
    snooze: "15 min uitstellen",
  },
  notification: {
    dayAndTime: "%{date} om %{time}",
    earlyTitle: "Binnenkort: %{title}",
    earlyMedicine: "Het is nog geen tijd. Gepland voor %{when}.",
    again: "Staat nog op je lijst: %{when}",
    againMedicine: "Al ingenomen? Tik dan alleen op ‘Gedaan’. Dit is dezelfde dosis: %{when}.",
    beforeExpiry: "Verloopt op %{date}.",
    onExpiry: "Verloopt vandaag, %{date}.",
    lockedTitle: "Een document vraagt je aandacht",
    lockedBody: "Open Nidelo om te zien welk document.",
    warranty: "De garantie loopt af op %{date}.",
    openAppTitle: "Je hebt meer herinneringen",
    openAppBody: "Open Nidelo om te zien wat er komt en ze te blijven ontvangen.",
    testTitle: "Herinneringen werken",
    testBody: "Zo herinnert Nidelo je ergens aan.",
  },
  permission: {
    title: "Herinneringen aanzetten?",
    message: "Om je op tijd een herinnering te sturen, heeft Nidelo toestemming nodig om meldingen te tonen.",
  },
  banner: {
    off: "Herinneringen staan uit. Taken worden opgeslagen, maar je telefoon laat niets horen.",
    blocked:
      "Je telefoon verbergt herinneringen. Open Meldingen in de instellingen van je telefoon en zet ‘Herinneringen’ aan.",
    failed: "Je telefoon kon sommige herinneringen niet instellen. Alles is wel opgeslagen.",
    turnOn: "Aanzetten",
  },
  settings: {
    defaultTime: "Taken voor de hele dag om",
    notifications: "Meldingen",
    on: "Aan",
    off: "Uit",
    sendTest: "Testherinnering sturen",
    testSent: "Over een paar seconden komt er een testherinnering.",
    testNeedsPermission: "Zet eerst meldingen aan en probeer het dan opnieuw.",
    testFailed: "Je telefoon kon de testherinnering niet instellen. Probeer het zo opnieuw.",
  },
  help: {
    title: "Als een herinnering te laat komt",
    introduction:
      "Je telefoon bezorgt de herinneringen, en een paar instellingen kunnen ze tegenhouden. De namen verschillen iets per telefoon.",
    tips: {
      sound: {
        title: "Sta geluid toe",
        text: "De stille modus, Niet storen en Focus dempen herinneringen. Voeg Nidelo toe aan de apps die mogen storen.",
      },
      summary: {
        title: "Direct laten bezorgen",
        text: "Gebruik je het geplande overzicht, kies dan directe levering bij de meldingen van Nidelo.",
      },
      battery: {
        title: "Hef de batterijlimiet op",
        text: "Open Batterij in de app-instellingen van Nidelo en kies ‘Onbeperkt’.",
      },
      hibernation: {
        title: "Houd Nidelo wakker",
        text: "Android pauzeert apps die je maanden niet opent. Zet ‘App-activiteit onderbreken indien niet gebruikt’ uit in de app-instellingen van Nidelo. Open Nidelo één keer na gedwongen stoppen.",
      },
      openApp: {
        title: "Open Nidelo af en toe",
        text: "Een telefoon bewaart maar een beperkt aantal herinneringen. Telkens als je Nidelo opent, worden ze aangevuld. Open de app ook op reis, dan volgen ze de lokale tijd.",
      },
    },
  },
};
