import type { Translation } from "../../translationTypes";
import type { photos as english } from "../en/photos";

export const photos: Translation<typeof english> = {
  photo: "Foto",
  take: "Scatta una foto",
  choose: "Scegli una foto",
  view: "Guarda la foto",
  replace: "Sostituisci",
  replaceTitle: "Sostituisci la foto",
  remove: "Rimuovi",
  adding: "Aggiunta della foto…",
  missing: "Foto non trovata",
  missingMessage: "Non è più su questo telefono. Torna indietro per aggiungerne un’altra.",
  shareFailed: "Non è stato possibile condividere la foto. Riprova.",
  failures: {
    cameraDenied:
      "Nidelo non può usare la fotocamera. Puoi consentirlo nelle impostazioni del telefono, oppure scegliere una foto.",
    galleryDenied: "Nidelo non può aprire le tue foto. Puoi consentirlo nelle impostazioni del telefono.",
    cameraFailed: "La fotocamera non ha funzionato. Riprova, oppure scegli una foto.",
    galleryFailed: "La foto non si è aperta. Riprova, oppure scattane una.",
    importFailed:
      "Non è stato possibile aggiungere la foto. Controlla che ci sia spazio sul telefono, oppure provane un’altra.",
  },
};
