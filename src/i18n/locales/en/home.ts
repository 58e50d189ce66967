export const home = {
  greetings: {
    morning: "Good morning",
    afternoon: "Good afternoon",
    evening: "Good evening",
  },
  addMenu: {
    title: "What would you like to add?",
    task: "Task",
    list: "Shopping list",
    receipt: "Receipt",
    document: "Document",
  },
  addReminder: "Add a reminder",
  call: {
    label: "Emergency call",
    setUp: "Choose who to call",
    failedTitle: "The dialler didn’t open",
    failedMessage: "Call this number from any phone:",
  },
} as const;
