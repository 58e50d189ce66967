import type { Translation } from "../../translationTypes";
import type { recovery as english } from "../en/recovery";

export const recovery: Translation<typeof english> = {
  failures: {
    unreadable: {
      title: "Deine Daten ließen sich nicht öffnen",
      message: "Nidelo hat nichts geändert oder gelöscht. Oft hilft es, das Handy neu zu starten.",
    },
    missingIndex: {
      title: "Ein Teil deiner Daten fehlt",
      message:
        "Nidelo hat nicht alles gefunden, vielleicht weil das Einspielen einer Sicherung unterbrochen wurde. Was da ist, bleibt unberührt.",
    },
    newerVersion: {
      title: "Nidelo braucht ein Update",
      message:
        "Deine Daten stammen aus einer neueren Version. Alles ist noch da und öffnet sich, sobald du die App aktualisierst.",
    },
  },
  retryFailed: "Deine Daten lassen sich weiterhin nicht öffnen.",
  export: "Lesbare Daten exportieren",
  exportReady: "Das ließ sich lesen",
  recoveredList: "Gerettete Artikel",
  recoveredPhoto: "Gerettetes Foto %{number}",
  startAgain: {
    action: "Neu anfangen",
    question: "Mit einer leeren App neu anfangen?",
    explanation:
      "Was noch da ist, auch Fotos, wird endgültig gelöscht. Exportiere es vorher, wenn du es behalten möchtest.",
    confirm: "Löschen und neu anfangen",
  },
  invalidRecords: {
    one: "%{count} Eintrag lässt sich nicht lesen. Er wird nicht angezeigt und erinnert dich nicht. Alles andere ist in Ordnung.",
    other:
      "%{count} Einträge lassen sich nicht lesen. Sie werden nicht angezeigt und erinnern dich nicht. Alles andere ist in Ordnung.",
  },
};
