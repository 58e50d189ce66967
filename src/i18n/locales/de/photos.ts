import type { Translation } from "../../translationTypes";
import type { photos as english } from "../en/photos";

export const photos: Translation<typeof english> = {
  photo: "Foto",
  take: "Foto aufnehmen",
  choose: "Foto auswählen",
  view: "Foto ansehen",
  replace: "Ersetzen",
  replaceTitle: "Foto ersetzen",
  remove: "Entfernen",
  adding: "Foto wird hinzugefügt …",
  missing: "Dieses Foto fehlt",
  missingMessage: "Es ist nicht mehr auf diesem Handy. Geh zurück, um ein neues hinzuzufügen.",
  shareFailed: "Das Foto ließ sich nicht teilen. Versuche es noch einmal.",
  failures: {
    cameraDenied:
      "Nidelo darf die Kamera nicht nutzen. Du kannst das in den Einstellungen des Handys erlauben oder ein Foto auswählen.",
    galleryDenied:
      "Nidelo darf deine Fotos nicht öffnen. Du kannst das in den Einstellungen des Handys erlauben.",
    cameraFailed:
      "Die Kamera hat gerade nicht funktioniert. Versuche es noch einmal oder wähle ein Foto aus.",
    galleryFailed: "Das Foto ließ sich nicht öffnen. Versuche es noch einmal oder nimm ein neues auf.",
    importFailed:
      "Das Foto ließ sich nicht hinzufügen. Prüfe, ob dein Handy freien Speicher hat, oder nimm ein anderes.",
  },
};
