export const spending = {
  chooseMonth: "%{month}, choose a month",
  thisMonth: "This month",
  chart: "Spending over six months",
  change: {
    less: "%{amount} less than %{month}",
    more: "%{amount} more than %{month}",
    same: "The same as %{month}",
  },
  empty: {
    title: "No receipts this month",
    message: "Add one to see where your money goes.",
  },
  budget: {
    label: "Budget",
    title: "Monthly budget",
    set: "Set a monthly budget",
    explanation: "It starts afresh each month. Only receipts in this currency count.",
    remove: "Remove the budget",
    left: "%{amount} left",
    over: "%{amount} over budget",
  },
  recurring: {
    title: "Recurring bills",
    perMonth: "%{amount} a month",
    billCount: {
      one: "%{count} bill or subscription",
      other: "%{count} bills and subscriptions",
    },
    explanation:
      "An average from your repeating tasks. A bill counts in the totals once you add it to spending.",
  },
} as const;
