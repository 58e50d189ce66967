import type { Translation } from "../../translationTypes";
import type { pickers as english } from "../en/pickers";

export const pickers: Translation<typeof english> = {
  typeDate: "Escribe una fecha",
  typeTime: "Escribe una hora",
  dateExample: "Escribe una fecha que exista, como %{example}.",
  timeExample: "Escribe la hora así: %{example}",
  use: "Elegir %{value}",
  removeDate: "Quitar la fecha",
  notSet: "Sin fecha",
  earlier: "Antes",
  later: "Después",
  chooseYear: "%{period}, elegir el año",
  hour: "Hora",
  minute: "Minutos",
  dayPeriod: "Parte del día",
  am: "a. m.",
  pm: "p. m.",
};
