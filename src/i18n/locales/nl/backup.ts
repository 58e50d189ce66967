import type { Translation } from "../../translationTypes";
import type { backup as english } from "../en/backup";

export const backup: Translation<typeof english> = {
  unencrypted:
    "Een back-up is niet versleuteld. Wie het bestand heeft, kan het lezen. Bewaar het dus op een veilige plek.",
  keepOpen: "Houd Nidelo open tot dit klaar is.",
  last: {
    never: "Nog geen gemaakt",
    today: "Laatste is van vandaag",
    onDate: "Laatste is van %{date}",
  },
  reminder: {
    message: "Je laatste wijzigingen staan alleen op deze telefoon. Met een back-up zijn ze veilig.",
    action: "Back-up maken",
  },
  make: {
    action: "Back-up maken",
    progress: "Back-up wordt gemaakt…",
    ready: "Je back-up is klaar",
    share: "Opslaan of delen",
    saveToDirectory: "Opslaan in een map",
    saving: "Back-up wordt opgeslagen…",
    savedQuestion: "Heb je de back-up opgeslagen?",
    savedExplanation:
      "Nidelo ziet niet waar het bestand heen is gegaan. Het staat het veiligst buiten deze telefoon.",
    saved: "Ja, opgeslagen",
    done: "Back-up opgeslagen",
    failed: "De back-up is niet opgeslagen",
    missingPhotos: {
      one: "%{count} foto was niet te lezen en zit niet in deze back-up.",
      other: "%{count} foto’s waren niet te lezen en zitten niet in deze back-up.",
    },
  },
  restore: {
    action: "Back-up terugzetten",
    checking: "Back-up wordt gecontroleerd…",
    question: "Deze back-up terugzetten?",
    madeOn: "Gemaakt op %{date} om %{time}",
    missingPhotos: {
      one: "In het bestand ontbreekt %{count} foto. Het item komt terug zonder foto.",
      other: "In het bestand ontbreken %{count} foto’s. De items komen terug zonder die foto’s.",
    },
    replacesEverything: "Dit vervangt alles wat nu in Nidelo staat en kan niet ongedaan worden gemaakt.",
    backUpFirst: "Eerst een back-up maken",
    backedUp: "Er is een back-up van je huidige gegevens.",
    confirm: "Terugzetten",
    progress: "Bezig met terugzetten…",
    done: "Je back-up is teruggezet",
    failed: "Er is niets gewijzigd",
  },
  counts: {
    tasks: {
      one: "%{count} taak",
      other: "%{count} taken",
    },
    lists: {
      one: "%{count} lijst",
      other: "%{count} lijsten",
    },
    items: {
      one: "%{count} artikel",
      other: "%{count} artikelen",
    },
    receipts: {
      one: "%{count} bon",
      other: "%{count} bonnen",
    },
    documents: {
      one: "%{count} document",
      other: "%{count} documenten",
    },
    photos: {
      one: "%{count} foto",
      other: "%{count} foto’s",
    },
  },
  positions: {
    tasks: "Taak %{number}",
    completions: "Voltooide herhaling %{number}",
    lists: "Lijst %{number}",
    items: "Artikel %{number}",
    itemHistory: "Suggestie voor boodschappen %{number}",
    receipts: "Bon %{number}",
    documents: "Document %{number}",
  },
  field: "Veld ‘%{field}’",
  failures: {
    notBackup:
      "Dit bestand is geen back-up van Nidelo. Zoek een bestand waarvan de naam begint met ‘nidelo-backup’.",
    incomplete:
      "Deze back-up is onvolledig. Kopieer of download het bestand opnieuw en probeer het nog eens.",
    damaged: "Deze back-up is beschadigd. Probeer het oorspronkelijke bestand of een eerdere back-up.",
    newerVersion:
      "Deze back-up komt uit een nieuwere versie van Nidelo. Werk de app bij en probeer het opnieuw.",
    invalidField: "Bij een item in deze back-up ontbreekt een gegeven of klopt het niet.",
    impossibleDate: "Een item in deze back-up heeft een datum of tijd die niet bestaat of niet te lezen is.",
    duplicateId: "Twee items in deze back-up hebben hetzelfde ID.",
    missingList: "Een artikel hoort bij een boodschappenlijst die niet in deze back-up zit.",
    missingTask: "Een voltooide herhaling hoort bij een taak die niet in deze back-up zit.",
    notEnoughSpace:
      "Deze back-up heeft meer ruimte nodig dan er op je telefoon vrij is. Maak ruimte en probeer het opnieuw.",
    photoTooLarge: "Een foto is groter dan de 16 MB die een back-up toestaat.",
    recordTooLarge: "Een item is groter dan de 100 kB die een back-up toestaat.",
    nestedTooDeeply:
      "Dit bestand is meer dan 16 niveaus diep genest. Dat komt in een back-up van Nidelo niet voor.",
    tooManyRecords: "Er zijn meer dan de 100.000 items die in een back-up passen.",
    readFailed:
      "Het bestand kon niet worden geopend. Sla het eerst op deze telefoon op, kijk of er ruimte vrij is en probeer het opnieuw.",
    writeFailed:
      "Je telefoon kon de gegevens niet opslaan. Kijk of er ruimte vrij is en probeer het opnieuw.",
    shareFailed: "Delen is niet gelukt. Probeer het zo nog eens.",
    nothingReadable: "Er was nu niets te lezen. Start je telefoon opnieuw op en probeer het nog eens.",
  },
};
