export const lock = {
  prompt: "Unlock your documents",
  promptFailed: "Your phone couldn’t check that it’s you. Try again.",
  unlock: "Unlock",
  title: "Your documents are locked",
  message: "Open them with your face, fingerprint or passcode.",
  setting: {
    label: "Lock documents",
    description: "With your face, fingerprint or passcode",
  },
  noPasscode: {
    title: "Your phone needs a passcode first",
    message: "Nidelo uses your phone’s own screen lock. Set one up in the phone’s settings, then come back.",
  },
} as const;
