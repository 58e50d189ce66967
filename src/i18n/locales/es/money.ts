import type { Translation } from "../../translationTypes";
import type { money as english } from "../en/money";

export const money: Translation<typeof english> = {
  amount: "Importe",
  currency: "Moneda",
  searchCurrencies: "Busca nombre, código o símbolo",
  suggestedCurrencies: "Sugeridas",
  otherCurrencies: "Otras monedas",
  noCurrency: {
    title: "Ninguna moneda coincide",
    message: "Prueba con su código de tres letras, como USD.",
    action: "Ver todas las monedas",
  },
  errors: {
    empty: "Añade el importe.",
    negative: "Escribe el importe sin el signo menos.",
    zero: "Usa un número mayor que 0.",
    malformed: "Escribe el número así: %{example}.",
    noDecimals: "Esta moneda no tiene decimales. Usa un número entero.",
    tooManyDecimals: "Usa como máximo %{digits} decimales.",
    tooLarge: "Usa un número de hasta %{maximum}.",
    ambiguous: "¿Quieres decir %{first} o %{second}? Escríbelo así.",
  },
};
