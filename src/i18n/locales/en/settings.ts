export const settings = {
  sections: {
    general: "General",
    look: "Look",
    data: "Your data",
    about: "About",
  },
  mode: "Mode",
  modes: {
    student: {
      name: "Student",
      description: "Homework, exams, shopping and spending",
    },
    everyday: {
      name: "Everyday",
      description: "Bills, shopping, receipts and documents",
    },
    simple: {
      name: "Simple",
      description: "Big text, big buttons and a quick way to call",
    },
  },
  language: "Language",
  theme: "Light or dark",
  themes: {
    light: "Light",
    dark: "Dark",
    system: "System",
  },
  colour: "Colour",
  colours: {
    sky: "Sky",
    teal: "Teal",
    sage: "Sage",
    olive: "Olive",
    honey: "Honey",
    clay: "Clay",
    rose: "Rose",
    plum: "Plum",
    lavender: "Lavender",
    slate: "Slate",
  },
  textSize: "Text size",
  textSizes: {
    normal: "Normal",
    large: "Large",
    extraLarge: "Extra large",
  },
  highContrast: "High contrast",
  simpleLook: "Simple mode always has large text and high contrast.",
  confirmDelete: "Ask before deleting",
  contact: {
    title: "Emergency contact",
    explanation: "For the call button in Simple mode",
    name: "Name",
    phone: "Phone number",
    phoneMissing: "Add this person’s phone number.",
    phoneUnreadable: "Write one whole phone number, with no letters.",
  },
  version: "Version %{version}",
  privacy:
    "Your tasks, lists, receipts, documents and photos stay on this phone. Nidelo has no account, no ads and no internet connection. Something leaves only when you share it or make a backup.",
} as const;
