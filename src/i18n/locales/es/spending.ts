import type { Translation } from "../../translationTypes";
import type { spending as english } from "../en/spending";

export const spending: Translation<typeof english> = {
  chooseMonth: "%{month}, elegir un mes",
  thisMonth: "Este mes",
  chart: "Gastos en seis meses",
  change: {
    less: "%{amount} menos que en %{month}",
    more: "%{amount} más que en %{month}",
    same: "Lo mismo que en %{month}",
  },
  empty: {
    title: "No hay recibos este mes",
    message: "Añade uno para ver adónde va tu dinero.",
  },
  budget: {
    label: "Presupuesto",
    title: "Presupuesto mensual",
    set: "Fijar un presupuesto mensual",
    explanation: "Empieza de nuevo cada mes. Solo cuentan los recibos en esta moneda.",
    remove: "Quitar el presupuesto",
    left: "Quedan %{amount}",
    over: "%{amount} por encima del presupuesto",
  },
  recurring: {
    title: "Gastos fijos",
    perMonth: "%{amount} al mes",
    billCount: {
      one: "%{count} factura o suscripción",
      other: "%{count} facturas y suscripciones",
    },
    explanation:
      "Es la media de tus tareas que se repiten. Una factura cuenta en los totales cuando la añades a los gastos.",
  },
};
