import type { Translation } from "../../translationTypes";
import type { recovery as english } from "../en/recovery";

export const recovery: Translation<typeof english> = {
  failures: {
    unreadable: {
      title: "Tus datos no se han abierto",
      message: "Nidelo no ha cambiado ni eliminado nada. Reiniciar el teléfono suele ayudar.",
    },
    missingIndex: {
      title: "Falta una parte de tus datos",
      message:
        "Nidelo solo ha encontrado una parte, quizá por una restauración interrumpida. Lo que queda sigue intacto.",
    },
    newerVersion: {
      title: "Hay que actualizar Nidelo",
      message:
        "Tus datos son de una versión más reciente. Siguen aquí y se abrirán cuando actualices la app.",
    },
  },
  retryFailed: "Tus datos siguen sin abrirse.",
  export: "Exportar lo que se pueda leer",
  exportReady: "Esto es lo que se ha podido leer",
  recoveredList: "Artículos recuperados",
  recoveredPhoto: "Foto recuperada %{number}",
  startAgain: {
    action: "Empezar de nuevo",
    question: "¿Empezar de nuevo con la app vacía?",
    explanation:
      "Lo que queda, fotos incluidas, se eliminará para siempre. Si quieres conservarlo, expórtalo antes.",
    confirm: "Eliminar y empezar de nuevo",
  },
  invalidRecords: {
    one: "%{count} elemento no se puede leer, así que no se muestra ni te avisa. Todo lo demás está bien.",
    other:
      "%{count} elementos no se pueden leer, así que no se muestran ni te avisan. Todo lo demás está bien.",
  },
};
