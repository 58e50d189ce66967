import type { Translation } from "../../translationTypes";
import type { documents as english } from "../en/documents";

export const documents: Translation<typeof english> = {
  new: "Nuevo documento",
  needsALook: "Por revisar",
  allInOrder: "Todo en regla",
  nextExpiry: "El próximo caduca el %{date}.",
  moreToCheck: {
    one: "%{count} más por revisar",
    other: "%{count} más por revisar",
  },
  noExpiry: "Sin fecha de caducidad",
  ended: "Caducó el %{date}",
  lastDay: "Hoy es el último día",
  daysLeft: {
    one: "Queda %{count} día",
    other: "Quedan %{count} días",
  },
  numberEndsIn: "número terminado en %{suffix}",
  statuses: {
    valid: "Vigente",
    expiresSoon: "Caduca pronto",
    expired: "Caducado",
  },
  types: {
    passport: "Pasaporte",
    id_card: "Documento de identidad",
    driving_licence: "Carné de conducir",
    insurance: "Seguro",
    vehicle: "Vehículo",
    health: "Salud",
    contract: "Contrato",
    other: "Otro",
  },
  empty: {
    title: "Tus papeles, en un solo sitio",
    message: "Añade un pasaporte, un carné o un seguro y Nidelo te avisará antes de que caduque.",
    action: "Añadir un documento",
  },
  editor: {
    heading: "Documento",
    save: "Guardar documento",
    type: "Tipo",
    title: "Título",
    titleMissing: "Añade un título o elige un tipo arriba.",
    number: "Número",
    show: "Mostrar",
    showNumber: "Mostrar el número",
    hide: "Ocultar",
    hideNumber: "Ocultar el número",
    expiry: "Caducidad",
    inYears: {
      one: "En %{count} año",
      other: "En %{count} años",
    },
    lead: "Recordatorio",
    daysBefore: {
      one: "%{count} día antes",
      other: "%{count} días antes",
    },
    remindOnExpiry: "Avisarme también el día que caduca",
    backPhoto: "Foto del reverso",
  },
  renewal: {
    action: "Renovado",
    description: "Actualiza la fecha, el número y la foto",
    introduction: "Añade la nueva fecha de «%{title}». Cambia el número y la foto si también son nuevos.",
    expiry: "Nueva caducidad",
    dateMissing: "Añade la nueva fecha de caducidad.",
    datePassed: "Esa fecha ya ha pasado. Comprueba el año.",
    saved: "Documento renovado: «%{title}»",
  },
};
