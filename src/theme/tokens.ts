/** Each weight is a family of its own, as phones need. */
export const FONTS = {
  display: "BricolageGrotesque_800ExtraBold",
  body: "Figtree_500Medium",
  strong: "Figtree_700Bold",
} as const;

export const TYPE = {
  hero: { font: "display", size: 104, line: 108, tracking: -4 },
  title: { font: "display", size: 34, line: 40, tracking: -0.8 },
  section: { font: "display", size: 22, line: 28, tracking: -0.3 },
  letter: { font: "display", size: 17, line: 22, tracking: 0 },
  action: { font: "strong", size: 17, line: 22, tracking: 0 },
  strong: { font: "strong", size: 16, line: 22, tracking: 0 },
  body: { font: "body", size: 16, line: 22, tracking: 0 },
  label: { font: "strong", size: 13, line: 18, tracking: 0 },
  small: { font: "body", size: 13, line: 18, tracking: 0 },
  tag: { font: "strong", size: 12, line: 16, tracking: 0 },
  tick: { font: "body", size: 12, line: 16, tracking: 0 },
} as const;
export type TypeVariant = keyof typeof TYPE;

export const CORNERS = { card: 20, button: 16, field: 14, chip: 10, sheet: 28 } as const;

export const SIZES = {
  gutter: 16,
  row: 60,
  control: 52,
  round: 48,
  touch: 44,
  column: 560,
} as const;

/** In milliseconds. */
export const MOTION = { press: 90, slide: 220, sweep: 400, hold: 300 } as const;
