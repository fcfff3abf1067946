export const ahead = {
  degree: { title: "Your degree" },
  whatIf: { title: "What if" },
} as const;
