import type { Translation } from "../../translationTypes";
import type { reminders as english } from "../en/reminders";

export const reminders: Translation<typeof english> = {
  title: "Erinnerungen",
  hint: {
    once: "Erinnerung am %{date} um %{time}.",
    thenOnDate: "Erinnerung am %{date} um %{time}, dann am %{nextDate}.",
    thenAtTime: "Erinnerung am %{date} um %{time}, dann um %{nextTime}.",
    thenOnDateAtTime: "Erinnerung am %{date} um %{time}, dann am %{nextDate} um %{nextTime}.",
    passed: "Keine Erinnerung: Der Zeitpunkt ist schon vorbei.",
    earlyOmitted: "Die Vorab-Erinnerung entfällt, damit sie nicht mit der Dosis davor verwechselt wird.",
    off: "Dein Handy zeigt sie erst, wenn du Erinnerungen in den Einstellungen einschaltest.",
  },
  actions: {
    done: "Erledigt",
    snooze: "In 15 Min. erinnern",
  },
  notification: {
    dayAndTime: "%{date} um %{time}",
    earlyTitle: "Demnächst: %{title}",
    earlyMedicine: "Diese Dosis ist noch nicht fällig. Geplant für %{when}.",
    again: "Steht noch auf deiner Liste: %{when}",
    againMedicine: "Schon genommen? Dann tippe nur auf „Erledigt“. Es ist dieselbe Dosis: %{when}.",
    beforeExpiry: "Läuft am %{date} ab.",
    onExpiry: "Läuft heute ab, am %{date}.",
    lockedTitle: "Bitte prüfe ein Dokument",
    lockedBody: "Öffne Nidelo, um zu sehen, welches.",
    warranty: "Die Garantie endet am %{date}.",
    openAppTitle: "Du hast weitere Erinnerungen",
    openAppBody: "Öffne Nidelo, um zu sehen, was ansteht, und weiter erinnert zu werden.",
    testTitle: "Erinnerungen funktionieren",
    testBody: "So wird Nidelo dich erinnern.",
  },
  permission: {
    title: "Erinnerungen einschalten?",
    message: "Um dich pünktlich zu erinnern, braucht Nidelo die Erlaubnis, Mitteilungen anzuzeigen.",
  },
  banner: {
    off: "Erinnerungen sind aus. Aufgaben werden gespeichert, aber dein Handy meldet sich nicht.",
    blocked:
      "Dein Handy blendet Erinnerungen aus. Schalte in seinen Einstellungen für Nidelo „Erinnerungen“ ein.",
    failed: "Dein Handy konnte einige Erinnerungen nicht einplanen. Es ist trotzdem alles gespeichert.",
    turnOn: "Einschalten",
  },
  settings: {
    defaultTime: "Bei ganztägigen Aufgaben um",
    notifications: "Mitteilungen",
    on: "An",
    off: "Aus",
    sendTest: "Test-Erinnerung senden",
    testSent: "In wenigen Sekunden kommt eine Test-Erinnerung.",
    testNeedsPermission: "Schalte zuerst die Mitteilungen ein und versuche es dann erneut.",
    testFailed: "Dein Handy konnte die Test-Erinnerung nicht einplanen. Versuche es gleich noch einmal.",
  },
  help: {
    title: "Wenn eine Erinnerung zu spät kommt",
    introduction:
      "Dein Handy stellt die Erinnerungen zu, und einige seiner Einstellungen können sie aufhalten. Sie heißen je nach Handy etwas anders.",
    tips: {
      sound: {
        title: "Ton erlauben",
        text: "Lautlos, „Nicht stören“ und Fokus schalten Erinnerungen stumm. Füge Nidelo zu den Apps hinzu, die dich stören dürfen.",
      },
      summary: {
        title: "Sofort zustellen",
        text: "Wenn du die geplante Übersicht nutzt, wähle in den Mitteilungen von Nidelo die sofortige Zustellung.",
      },
      battery: {
        title: "Akku-Limit aufheben",
        text: "Öffne in den App-Einstellungen von Nidelo „Akku“ und wähle „Nicht eingeschränkt“.",
      },
      hibernation: {
        title: "Nidelo wach halten",
        text: "Android pausiert Apps, die monatelang nicht geöffnet werden. Schalte in den App-Einstellungen von Nidelo „App-Aktivität bei Nichtnutzung stoppen“ aus. Öffne Nidelo einmal, wenn das Beenden erzwungen wurde.",
      },
      openApp: {
        title: "Nidelo ab und zu öffnen",
        text: "Ein Handy merkt sich nur eine begrenzte Zahl von Erinnerungen. Bei jedem Öffnen plant Nidelo die nächsten ein. Öffne die App auch auf Reisen, damit die Erinnerungen der Ortszeit folgen.",
      },
    },
  },
};
