import type { Translation } from "../../translationTypes";
import type { reminders as english } from "../en/reminders";

export const reminders: Translation<typeof english> = {
  title: "Promemoria",
  hint: {
    once: "Promemoria: %{date} alle %{time}.",
    thenOnDate: "Promemoria: %{date} alle %{time}. Il successivo: %{nextDate}.",
    thenAtTime: "Promemoria: %{date} alle %{time}, poi alle %{nextTime}.",
    thenOnDateAtTime: "Promemoria: %{date} alle %{time}. Il successivo: %{nextDate} alle %{nextTime}.",
    passed: "Nessun promemoria: l’orario è già passato.",
    earlyOmitted: "Il promemoria anticipato viene omesso, per non confonderlo con la dose precedente.",
    off: "Il telefono lo mostrerà solo dopo che avrai attivato i promemoria nelle Impostazioni di Nidelo.",
  },
  actions: {
    done: "Fatto",
    snooze: "Rimanda di 15 min",
  },
  notification: {
    dayAndTime: "%{date} alle %{time}",
    earlyTitle: "In arrivo: %{title}",
    earlyMedicine: "Non è ancora il momento. Dose prevista per %{when}.",
    again: "È ancora in lista: %{when}",
    againMedicine: "Già preso? Basta toccare «Fatto». È la stessa dose: %{when}.",
    beforeExpiry: "Scadenza: %{date}.",
    onExpiry: "Scade oggi, %{date}.",
    lockedTitle: "C’è un documento da controllare",
    lockedBody: "Apri Nidelo per vedere quale.",
    warranty: "Fine della garanzia: %{date}.",
    openAppTitle: "Hai altri promemoria",
    openAppBody: "Apri Nidelo per vedere cosa c’è in programma e continuare a riceverli.",
    testTitle: "I promemoria funzionano",
    testBody: "Nidelo ti avviserà così.",
  },
  permission: {
    title: "Attivare i promemoria?",
    message: "Per avvisarti in tempo, Nidelo ha bisogno del permesso di mostrare le notifiche.",
  },
  banner: {
    off: "I promemoria sono disattivati. Le attività vengono salvate, ma il telefono non ti avviserà.",
    blocked:
      "Il telefono nasconde i promemoria. Nelle sue impostazioni, apri Notifiche e attiva «Promemoria».",
    failed: "Il telefono non è riuscito a impostare alcuni promemoria. È comunque tutto salvato.",
    turnOn: "Attiva",
  },
  settings: {
    defaultTime: "Promemoria per attività senza orario",
    notifications: "Notifiche",
    on: "Attive",
    off: "Disattivate",
    sendTest: "Invia un promemoria di prova",
    testSent: "Tra pochi secondi arriverà un promemoria di prova.",
    testNeedsPermission: "Attiva prima le notifiche, poi riprova.",
    testFailed: "Il telefono non è riuscito a impostare il promemoria di prova. Riprova tra poco.",
  },
  help: {
    title: "Se un promemoria è in ritardo",
    introduction:
      "È il telefono a mostrare i promemoria, e alcune impostazioni possono trattenerli. I nomi cambiano un po’ da un modello all’altro.",
    tips: {
      sound: {
        title: "Consenti il suono",
        text: "Le modalità Silenzioso, Non disturbare e Full immersion tolgono il suono ai promemoria. Aggiungi Nidelo alle app consentite.",
      },
      summary: {
        title: "Scegli la consegna immediata",
        text: "Se usi il riepilogo programmato, scegli la consegna immediata nelle notifiche di Nidelo.",
      },
      battery: {
        title: "Togli il limite della batteria",
        text: "Nelle impostazioni dell’app Nidelo, apri Batteria e scegli «Senza limitazioni».",
      },
      hibernation: {
        title: "Non far sospendere Nidelo",
        text: "Android sospende le app non aperte per mesi. Nelle impostazioni dell’app Nidelo, disattiva «Sospendi attività se inutilizzata». Dopo un arresto forzato, riapri Nidelo.",
      },
      openApp: {
        title: "Apri Nidelo ogni tanto",
        text: "Un telefono conserva solo un certo numero di promemoria, e a ogni apertura vengono programmati i successivi. Apri l’app anche in viaggio, così seguono l’ora locale.",
      },
    },
  },
};
