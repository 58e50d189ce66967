import type { Translation } from "../../translationTypes";
import type { recentlyDeleted as english } from "../en/recentlyDeleted";

export const recentlyDeleted: Translation<typeof english> = {
  title: "Eliminados recientemente",
  explanation: "Lo que eliminas se queda aquí 30 días. Después desaparece para siempre, también las fotos.",
  nothing: {
    title: "No hay nada aquí",
    message: "Lo que elimines esperará aquí 30 días, por si quieres recuperarlo.",
  },
  daysLeft: {
    one: "Queda %{count} día",
    other: "Quedan %{count} días",
  },
  kinds: {
    tasks: "Tarea",
    lists: "Lista de la compra",
    items: "Compras",
    receipts: "Recibo",
    documents: "Documento",
  },
  lockedDocument: "Documento bloqueado",
  restore: "Recuperar",
  restored: "Se ha recuperado «%{name}»",
  restoredToList: "Se ha recuperado «%{name}» en la lista «%{listName}»",
  listReturnsToo: "La lista «%{listName}» también se eliminó y se recuperará a la vez.",
  fallbackListName: "Recuperados",
  purge: "Eliminar para siempre",
  purgeQuestion: "¿Eliminar «%{name}» para siempre?",
  purgeWarning: "No se puede deshacer. Si hay fotos, también se eliminan para siempre.",
  purged: "Eliminado para siempre",
  purgeAll: "Eliminar todo",
  purgeAllQuestion: "¿Eliminar todo esto para siempre?",
};
