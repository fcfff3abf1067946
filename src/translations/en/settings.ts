export const settings = {
  settings: {
    title: "Settings",
    appearance: "Appearance",
    system: "System",
    light: "Light",
    dark: "Dark",
  },
  scale: {
    title: "GPA scale",
    add: "letter",
    spokenAdd: "Add letter",
    entry: "{{letter}}, {{points}} points",
    reset: "Reset to 4.0 default",
    resetTitle: "Reset the scale?",
    resetBody: "The 12 default letters come back, from A 4.00 to F 0.00, and every GPA follows.",
    resetAction: "Reset scale",
    wasReset: "Scale reset to 4.0 default",
    notReset: "Can't reset the scale",
  },
} as const;
