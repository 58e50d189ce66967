export const search = {
  label: "Search everything",
  firstUse: {
    title: "What are you looking for?",
    message: "Find a task, a shopping item or a receipt by its name or note.",
    messageWithDocuments: "Find a task, a shopping item, a receipt or a document by its name or note.",
  },
  noResults: {
    title: "Nothing found",
    message: "Try another word, or just a part of it.",
  },
  noUnlockedResults: "Nothing found outside your documents.",
  resultCount: {
    one: "%{count} result",
    other: "%{count} results",
  },
  showAll: "Show all %{count}",
} as const;
