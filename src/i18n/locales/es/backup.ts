import type { Translation } from "../../translationTypes";
import type { backup as english } from "../en/backup";

export const backup: Translation<typeof english> = {
  unencrypted:
    "La copia no está cifrada. Quien tenga el archivo puede leerlo, así que guárdalo en un lugar seguro.",
  keepOpen: "Deja Nidelo abierto hasta que termine.",
  last: {
    never: "Aún no hay ninguna",
    today: "La última es de hoy",
    onDate: "La última es del %{date}",
  },
  reminder: {
    message: "Tus últimos cambios solo están en este teléfono. Una copia los pone a salvo.",
    action: "Hacer copia",
  },
  make: {
    action: "Hacer una copia de seguridad",
    progress: "Haciendo la copia…",
    ready: "Tu copia está lista",
    share: "Guardar o compartir",
    saveToDirectory: "Guardar en una carpeta",
    saving: "Guardando la copia…",
    savedQuestion: "¿Has guardado la copia?",
    savedExplanation:
      "Nidelo no ve adónde ha ido el archivo. Lo más seguro es tenerlo fuera de este teléfono.",
    saved: "Sí, está guardada",
    done: "Copia guardada",
    failed: "La copia no se ha guardado",
    missingPhotos: {
      one: "%{count} foto no se ha podido leer y no está en esta copia.",
      other: "%{count} fotos no se han podido leer y no están en esta copia.",
    },
  },
  restore: {
    action: "Restaurar una copia",
    checking: "Comprobando la copia…",
    question: "¿Restaurar esta copia?",
    madeOn: "Hecha el %{date} (%{time})",
    missingPhotos: {
      one: "En el archivo falta %{count} foto. Su elemento se restaura sin ella.",
      other: "En el archivo faltan %{count} fotos. Sus elementos se restauran sin ellas.",
    },
    replacesEverything: "Sustituye todo lo que hay ahora en Nidelo y no se puede deshacer.",
    backUpFirst: "Hacer antes una copia",
    backedUp: "Tus datos actuales ya tienen copia.",
    confirm: "Restaurar",
    progress: "Restaurando…",
    done: "Tu copia se ha restaurado",
    failed: "No se ha cambiado nada",
  },
  counts: {
    tasks: {
      one: "%{count} tarea",
      other: "%{count} tareas",
    },
    lists: {
      one: "%{count} lista",
      other: "%{count} listas",
    },
    items: {
      one: "%{count} artículo",
      other: "%{count} artículos",
    },
    receipts: {
      one: "%{count} recibo",
      other: "%{count} recibos",
    },
    documents: {
      one: "%{count} documento",
      other: "%{count} documentos",
    },
    photos: {
      one: "%{count} foto",
      other: "%{count} fotos",
    },
  },
  positions: {
    tasks: "Tarea %{number}",
    completions: "Repetición completada %{number}",
    lists: "Lista %{number}",
    items: "Artículo %{number}",
    itemHistory: "Sugerencia de compra %{number}",
    receipts: "Recibo %{number}",
    documents: "Documento %{number}",
  },
  field: "Campo «%{field}»",
  failures: {
    notBackup: "Este archivo no es una copia de Nidelo. Busca uno cuyo nombre empiece por «nidelo-backup».",
    incomplete: "Esta copia está incompleta. Copia o descarga el archivo otra vez y vuelve a intentarlo.",
    damaged: "Esta copia está dañada. Prueba con el archivo original o con una copia anterior.",
    newerVersion:
      "Esta copia es de una versión más reciente de Nidelo. Actualiza la app y vuelve a intentarlo.",
    invalidField: "Un elemento de esta copia tiene un dato que falta o no es válido.",
    impossibleDate: "Un elemento de esta copia tiene una fecha u hora que no existe o no se puede leer.",
    duplicateId: "Dos elementos de esta copia tienen el mismo identificador.",
    missingList: "Un artículo pertenece a una lista de la compra que no está en esta copia.",
    missingTask: "Una repetición completada pertenece a una tarea que no está en esta copia.",
    notEnoughSpace:
      "Esta copia necesita más espacio del que queda en el teléfono. Libera espacio y vuelve a intentarlo.",
    photoTooLarge: "Una foto supera los 16 MB que admite una copia.",
    recordTooLarge: "Un elemento supera los 100 kB que admite una copia.",
    nestedTooDeeply:
      "Este archivo tiene más de 16 niveles anidados, algo que no ocurre en una copia de Nidelo.",
    tooManyRecords: "Hay más de los 100 000 elementos que caben en una copia.",
    readFailed:
      "No se ha podido abrir el archivo. Guárdalo antes en este teléfono, comprueba que hay espacio y vuelve a intentarlo.",
    writeFailed:
      "El teléfono no ha podido guardar los datos. Comprueba que tiene espacio y vuelve a intentarlo.",
    shareFailed: "No se ha abierto el menú de compartir. Vuelve a intentarlo en un momento.",
    nothingReadable: "Ahora mismo no se ha podido leer nada. Reinicia el teléfono y vuelve a intentarlo.",
  },
};
