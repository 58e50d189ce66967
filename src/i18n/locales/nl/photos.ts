import type { Translation } from "../../translationTypes";
import type { photos as english } from "../en/photos";

export const photos: Translation<typeof english> = {
  photo: "Foto",
  take: "Foto maken",
  choose: "Foto kiezen",
  view: "Foto bekijken",
  replace: "Vervangen",
  replaceTitle: "Foto vervangen",
  remove: "Weghalen",
  adding: "Foto wordt toegevoegd…",
  missing: "Deze foto ontbreekt",
  missingMessage: "Hij staat niet meer op deze telefoon. Ga terug om een nieuwe toe te voegen.",
  shareFailed: "De foto kon niet worden gedeeld. Probeer het opnieuw.",
  failures: {
    cameraDenied:
      "Nidelo mag de camera niet gebruiken. Sta dit toe in de instellingen van je telefoon, of kies een foto.",
    galleryDenied:
      "Nidelo mag je foto’s niet openen. Je kunt dit toestaan in de instellingen van je telefoon.",
    cameraFailed: "De camera werkte even niet. Probeer het opnieuw of kies een foto.",
    galleryFailed: "Die foto kon niet worden geopend. Probeer het opnieuw of maak een foto.",
    importFailed:
      "Die foto kon niet worden toegevoegd. Kijk of je telefoon nog ruimte heeft, of probeer een andere.",
  },
};
