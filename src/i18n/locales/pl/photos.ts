import type { Translation } from "../../translationTypes";
import type { photos as english } from "../en/photos";

export const photos: Translation<typeof english> = {
  photo: "Zdjęcie",
  take: "Zrób zdjęcie",
  choose: "Wybierz zdjęcie",
  view: "Zobacz zdjęcie",
  replace: "Zmień",
  replaceTitle: "Zmień zdjęcie",
  remove: "Usuń zdjęcie",
  adding: "Dodawanie zdjęcia…",
  missing: "Brakuje tego zdjęcia",
  missingMessage: "Nie ma go już w tym telefonie. Wróć, aby dodać nowe.",
  shareFailed: "Nie udało się udostępnić zdjęcia. Spróbuj ponownie.",
  failures: {
    cameraDenied:
      "Nidelo nie ma dostępu do aparatu. Zezwól na to w ustawieniach telefonu albo wybierz gotowe zdjęcie.",
    galleryDenied: "Nidelo nie ma dostępu do twoich zdjęć. Możesz na to zezwolić w ustawieniach telefonu.",
    cameraFailed: "Aparat nie zadziałał. Spróbuj ponownie albo wybierz gotowe zdjęcie.",
    galleryFailed: "Nie udało się otworzyć zdjęcia. Spróbuj ponownie albo zrób nowe.",
    importFailed:
      "Nie udało się dodać zdjęcia. Sprawdź, czy w telefonie jest wolne miejsce, albo wybierz inne.",
  },
};
