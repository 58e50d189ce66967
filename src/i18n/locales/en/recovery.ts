export const recovery = {
  failures: {
    unreadable: {
      title: "Your data didn’t open",
      message: "Nidelo hasn’t changed or deleted anything. Restarting your phone often helps.",
    },
    missingIndex: {
      title: "Some of your data is missing",
      message:
        "Nidelo found only part of its data, perhaps after an interrupted restore. What’s left is untouched.",
    },
    newerVersion: {
      title: "Nidelo needs an update",
      message:
        "Your data was saved by a newer version. It’s all still here, and opens once you update the app.",
    },
  },
  retryFailed: "Your data still didn’t open.",
  export: "Export what can be read",
  exportReady: "This is what could be read",
  recoveredList: "Recovered items",
  recoveredPhoto: "Recovered photo %{number}",
  startAgain: {
    action: "Start again",
    question: "Start again with an empty app?",
    explanation: "What’s left, photos included, will be deleted for good. To keep it, export it first.",
    confirm: "Delete and start again",
  },
  invalidRecords: {
    one: "%{count} saved entry can’t be read, so it isn’t shown and can’t remind you. Everything else is fine.",
    other:
      "%{count} saved entries can’t be read, so they aren’t shown and can’t remind you. Everything else is fine.",
  },
} as const;
