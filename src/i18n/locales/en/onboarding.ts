export const onboarding = {
  step: "Step %{current} of %{total}",
  language: {
    title: "Welcome to Nidelo",
    message: "One calm place for tasks, shopping, receipts and documents.",
  },
  mode: {
    title: "What should we help you with?",
    message: "You can change this at any time. Nothing is lost when you do.",
  },
  currency: {
    title: "Which currency do you use?",
    message: "Each receipt can still have its own.",
  },
  contact: {
    title: "Who would you call in an emergency?",
    message: "This person gets a big call button on your Home screen. You can also add them later.",
  },
  privacy: "No account. Everything stays on this phone.",
  finish: "Get started",
} as const;
