export const money = {
  amount: "Amount",
  currency: "Currency",
  searchCurrencies: "Search name, code or symbol",
  suggestedCurrencies: "Suggested",
  otherCurrencies: "Other currencies",
  noCurrency: {
    title: "No currency found",
    message: "Try its three-letter code, such as USD.",
    action: "Show all currencies",
  },
  errors: {
    empty: "Add the amount.",
    negative: "Write the amount without a minus sign.",
    zero: "Use a number above 0.",
    malformed: "Write the number like %{example}.",
    noDecimals: "This currency has no decimals. Use a whole number.",
    tooManyDecimals: "Use up to %{digits} decimal places.",
    tooLarge: "Use a number up to %{maximum}.",
    ambiguous: "Do you mean %{first} or %{second}? Type it that way.",
  },
} as const;
