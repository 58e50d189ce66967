export const tasks = {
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
  },
} as const;
