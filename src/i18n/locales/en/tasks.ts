export const tasks = {
  newTask: "New task",
  addFirst: "Add your first task",
  allDay: "All day",
  snoozedUntil: "Snoozed until %{time}",
  completedFor: "For %{date}",
  ended: "Ended",
  filters: {
    label: "Show",
    open: "To do",
    completed: "Completed",
  },
  groups: {
    overdue: "Overdue",
    today: "Today",
    tomorrow: "Tomorrow",
    thisWeek: "This week",
    later: "Later",
  },
  categories: {
    homework: "Homework",
    exam: "Exam",
    bill: "Bill",
    medicine: "Medicine",
    appointment: "Appointment",
    home: "Home",
    subscription: "Subscription",
    other: "Other",
  },
  repeats: {
    none: "Never",
    daily: "Daily",
    weekly: "Weekly",
    monthly: "Monthly",
    yearly: "Yearly",
  },
  every: {
    daily: {
      one: "Every day",
      other: "Every %{count} days",
    },
    weekly: {
      one: "Every week",
      other: "Every %{count} weeks",
    },
    monthly: {
      one: "Every month",
      other: "Every %{count} months",
    },
    yearly: {
      one: "Every year",
      other: "Every %{count} years",
    },
  },
  actions: {
    done: "Done",
    reopen: "Not done",
    moveToToday: "Move to today",
    moveToTomorrow: "Move to tomorrow",
    skip: "Skip this time",
  },
  skipQuestion: {
    title: {
      one: "Skip this task this time?",
      other: "Skip these %{count} tasks this time?",
    },
    message:
      "Regular medicine is never moved, and neither is a task that is due again by then. Later dates stay as they are.",
  },
  empty: {
    title: "No tasks yet",
    message: "Write it down once, and Nidelo reminds you when it’s time.",
  },
  allDone: {
    title: "All done",
    message: "Nothing is waiting for you. Enjoy the quiet.",
  },
  noCompleted: {
    title: "Nothing completed yet",
    message: "The tasks you tick off are kept here.",
  },
  card: {
    title: "Next up",
    overdue: {
      one: "%{count} overdue",
      other: "%{count} overdue",
    },
    more: {
      one: "%{count} more task",
      other: "%{count} more tasks",
    },
    addAnother: "Add a task",
    nothingToday: "Nothing to do today.",
  },
  dose: {
    takenToday: "Taken today at %{time}",
    otherTakenToday: "Dose for %{doseDate} taken today at %{time}",
    takenOnOtherDay: "Dose for %{doseDate} taken on %{date} at %{time}",
  },
  whichDose: {
    title: "Which dose did you take?",
    message: "An earlier dose of “%{title}” isn’t marked as taken, and today’s isn’t due yet.",
  },
  laterDose: {
    title: "This dose isn’t for today",
    message: "The next dose of “%{title}” is on %{date}. If you mark it now, there’s no reminder that day.",
    confirm: "Mark %{date} as taken",
  },
  notices: {
    done: "“%{title}” done",
    doneWithNext: "“%{title}” done. Next on %{date}.",
    reopened: "“%{title}” is back on your list",
    snoozed: "“%{title}” snoozed until %{time}",
    skippedWithNext: "“%{title}” skipped. Next on %{date}.",
    skipped: {
      one: "%{count} task skipped",
      other: "%{count} tasks skipped",
    },
    movedOne: {
      today: "“%{title}” moved to today",
      tomorrow: "“%{title}” moved to tomorrow",
    },
    movedToToday: {
      one: "%{count} task moved to today",
      other: "%{count} tasks moved to today",
    },
    addToSpending: "Add to spending",
    addedToSpending: "%{amount} added to your spending",
  },
} as const;
