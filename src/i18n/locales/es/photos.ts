import type { Translation } from "../../translationTypes";
import type { photos as english } from "../en/photos";

export const photos: Translation<typeof english> = {
  photo: "Foto",
  take: "Hacer una foto",
  choose: "Elegir una foto",
  view: "Ver la foto",
  replace: "Cambiar",
  replaceTitle: "Cambiar la foto",
  remove: "Quitar",
  adding: "Añadiendo la foto…",
  missing: "Falta esta foto",
  missingMessage: "Ya no está en este teléfono. Vuelve atrás para añadir otra.",
  shareFailed: "No se ha podido compartir la foto. Vuelve a intentarlo.",
  failures: {
    cameraDenied:
      "Nidelo no tiene permiso para usar la cámara. Puedes dárselo en los ajustes del teléfono o elegir una foto.",
    galleryDenied:
      "Nidelo no tiene permiso para abrir tus fotos. Puedes dárselo en los ajustes del teléfono.",
    cameraFailed: "La cámara no ha funcionado. Vuelve a intentarlo o elige una foto.",
    galleryFailed: "No se ha abierto esa foto. Vuelve a intentarlo o haz una nueva.",
    importFailed:
      "No se ha podido añadir la foto. Comprueba que hay espacio libre en el teléfono o prueba con otra.",
  },
};
