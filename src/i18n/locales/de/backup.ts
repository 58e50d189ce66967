import type { Translation } from "../../translationTypes";
import type { backup as english } from "../en/backup";

export const backup: Translation<typeof english> = {
  unencrypted:
    "Eine Sicherung ist nicht verschlüsselt. Wer die Datei hat, kann sie lesen. Bewahre sie deshalb gut auf.",
  keepOpen: "Lass Nidelo geöffnet, bis alles fertig ist.",
  last: {
    never: "Noch keine erstellt",
    today: "Zuletzt heute erstellt",
    onDate: "Zuletzt am %{date}",
  },
  reminder: {
    message: "Deine neuesten Änderungen gibt es nur auf diesem Handy. Eine Sicherung schützt sie.",
    action: "Jetzt sichern",
  },
  make: {
    action: "Sicherung erstellen",
    progress: "Sicherung wird erstellt …",
    ready: "Deine Sicherung ist fertig",
    share: "Speichern oder teilen",
    saveToDirectory: "In Ordner speichern",
    saving: "Sicherung wird gespeichert …",
    savedQuestion: "Hast du die Sicherung gespeichert?",
    savedExplanation:
      "Nidelo sieht nicht, wo die Datei gelandet ist. Am sichersten liegt sie außerhalb dieses Handys.",
    saved: "Ja, gespeichert",
    done: "Sicherung gespeichert",
    failed: "Die Sicherung wurde nicht gespeichert",
    missingPhotos: {
      one: "%{count} Foto ließ sich nicht lesen und fehlt in dieser Sicherung.",
      other: "%{count} Fotos ließen sich nicht lesen und fehlen in dieser Sicherung.",
    },
  },
  restore: {
    action: "Sicherung einspielen",
    checking: "Sicherung wird geprüft …",
    question: "Diese Sicherung einspielen?",
    madeOn: "Erstellt am %{date} um %{time}",
    missingPhotos: {
      one: "In der Datei fehlt %{count} Foto. Der Eintrag kommt ohne Foto zurück.",
      other: "In der Datei fehlen %{count} Fotos. Die Einträge kommen ohne diese Fotos zurück.",
    },
    replacesEverything: "Das ersetzt alles, was jetzt in Nidelo ist, und lässt sich nicht rückgängig machen.",
    backUpFirst: "Erst aktuelle Daten sichern",
    backedUp: "Deine aktuellen Daten sind gesichert.",
    confirm: "Einspielen",
    progress: "Wird eingespielt …",
    done: "Deine Sicherung ist eingespielt",
    failed: "Es wurde nichts geändert",
  },
  counts: {
    tasks: {
      one: "%{count} Aufgabe",
      other: "%{count} Aufgaben",
    },
    lists: {
      one: "%{count} Liste",
      other: "%{count} Listen",
    },
    items: {
      one: "%{count} Artikel",
      other: "%{count} Artikel",
    },
    receipts: {
      one: "%{count} Beleg",
      other: "%{count} Belege",
    },
    documents: {
      one: "%{count} Dokument",
      other: "%{count} Dokumente",
    },
    photos: {
      one: "%{count} Foto",
      other: "%{count} Fotos",
    },
  },
  positions: {
    tasks: "Aufgabe %{number}",
    completions: "Erledigte Wiederholung %{number}",
    lists: "Liste %{number}",
    items: "Artikel %{number}",
    itemHistory: "Einkaufsvorschlag %{number}",
    receipts: "Beleg %{number}",
    documents: "Dokument %{number}",
  },
  field: "Feld „%{field}“",
  failures: {
    notBackup:
      "Diese Datei ist keine Nidelo-Sicherung. Suche nach einer Datei, deren Name mit „nidelo-backup“ beginnt.",
    incomplete:
      "Diese Sicherung ist unvollständig. Kopiere oder lade die Datei neu und versuche es noch einmal.",
    damaged:
      "Diese Sicherung ist beschädigt. Versuche es mit der Originaldatei oder einer früheren Sicherung.",
    newerVersion:
      "Diese Sicherung stammt aus einer neueren Version von Nidelo. Aktualisiere die App und versuche es erneut.",
    invalidField: "Ein Eintrag dieser Sicherung hat eine fehlende oder ungültige Angabe.",
    impossibleDate:
      "Ein Eintrag dieser Sicherung hat eine unmögliche oder unlesbare Datums- oder Zeitangabe.",
    duplicateId: "Zwei Einträge dieser Sicherung haben dieselbe Kennung.",
    missingList: "Ein Artikel gehört zu einer Einkaufsliste, die in dieser Sicherung fehlt.",
    missingTask: "Eine erledigte Wiederholung gehört zu einer Aufgabe, die in dieser Sicherung fehlt.",
    notEnoughSpace:
      "Diese Sicherung braucht mehr Speicherplatz, als auf deinem Handy frei ist. Schaffe Platz und versuche es erneut.",
    photoTooLarge: "Ein Foto ist größer als die 16 MB, die eine Sicherung erlaubt.",
    recordTooLarge: "Ein Eintrag ist größer als die 100 kB, die eine Sicherung erlaubt.",
    nestedTooDeeply: "Diese Datei ist tiefer als 16 Ebenen verschachtelt. Das ist keine Nidelo-Sicherung.",
    tooManyRecords: "Es sind mehr als die 100.000 Einträge, die in eine Sicherung passen.",
    readFailed:
      "Die Datei ließ sich nicht öffnen. Speichere sie zuerst auf diesem Handy, prüfe den freien Speicherplatz und versuche es erneut.",
    writeFailed:
      "Dein Handy konnte die Daten nicht speichern. Prüfe, ob noch Speicherplatz frei ist, und versuche es erneut.",
    shareFailed: "Das Teilen hat nicht geklappt. Versuche es gleich noch einmal.",
    nothingReadable: "Gerade ließ sich nichts lesen. Starte dein Handy neu und versuche es erneut.",
  },
};
