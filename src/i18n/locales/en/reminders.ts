export const reminders = {
  title: "Reminders",
  hint: {
    once: "Reminder on %{date} at %{time}.",
    thenOnDate: "Reminder on %{date} at %{time}, then on %{nextDate}.",
    thenAtTime: "Reminder on %{date} at %{time}, then at %{nextTime}.",
    thenOnDateAtTime: "Reminder on %{date} at %{time}, then on %{nextDate} at %{nextTime}.",
    passed: "No reminder: its time has already passed.",
    earlyOmitted: "The earlier reminder is left out, so it can’t be mistaken for the dose before.",
    off: "Your phone won’t show it until you turn reminders on in Settings.",
  },
  actions: {
    done: "Done",
    snooze: "Snooze 15 min",
  },
  notification: {
    dayAndTime: "%{date} at %{time}",
    earlyTitle: "Coming up: %{title}",
    earlyMedicine: "It isn’t time yet. Planned for %{when}.",
    again: "Still on your list: %{when}",
    againMedicine: "Already taken? Then just tap Done. This is the same dose: %{when}.",
    beforeExpiry: "Expires on %{date}.",
    onExpiry: "Expires today, %{date}.",
    lockedTitle: "A document needs a look",
    lockedBody: "Open Nidelo to see which one.",
    warranty: "The warranty ends on %{date}.",
    openAppTitle: "You have more reminders",
    openAppBody: "Open Nidelo to see what’s next and keep them coming.",
    testTitle: "Reminders are working",
    testBody: "This is how Nidelo will remind you.",
  },
  permission: {
    title: "Turn on reminders?",
    message: "To remind you on time, Nidelo needs your phone’s permission to show notifications.",
  },
  banner: {
    off: "Reminders are off. Tasks still save, but your phone won’t tell you.",
    blocked: "Your phone is hiding reminders. In its settings, open Notifications and turn on “Reminders”.",
    failed: "Your phone couldn’t set some reminders. Everything is still saved.",
    turnOn: "Turn on",
  },
  settings: {
    defaultTime: "All-day tasks remind at",
    notifications: "Notifications",
    on: "On",
    off: "Off",
    sendTest: "Send a test reminder",
    testSent: "A test reminder will arrive in a few seconds.",
    testNeedsPermission: "Turn on notifications first, then try again.",
    testFailed: "Your phone couldn’t set the test reminder. Try again in a moment.",
  },
  help: {
    title: "If a reminder is late",
    introduction:
      "Your phone delivers the reminders, and a few of its settings can hold them back. Their names vary a little from phone to phone.",
    tips: {
      sound: {
        title: "Let it make a sound",
        text: "Silent mode, Do Not Disturb and Focus keep reminders quiet. Add Nidelo to the apps that may interrupt.",
      },
      summary: {
        title: "Deliver straight away",
        text: "If you use Scheduled Summary, choose Immediate Delivery under Nidelo’s Notifications.",
      },
      battery: {
        title: "Lift the battery limit",
        text: "In Nidelo’s app settings, open Battery and choose Unrestricted.",
      },
      hibernation: {
        title: "Keep Nidelo awake",
        text: "Android pauses apps that go unopened for months. In Nidelo’s app settings, turn off “Pause app activity if unused”. After a force stop, open Nidelo once.",
      },
      openApp: {
        title: "Open Nidelo now and then",
        text: "A phone holds only so many reminders, and each visit tops them up. Open it after travelling too, so they follow the local time.",
      },
    },
  },
} as const;
