const CONSTANT = {
  brand: "#D41A22",
  gold: "#FFC83D",
  underway: "#A9BCE2",
  /** Text on brand and on deep. */
  white: "#FFFFFF",
  /** Text on gold. */
  navy: "#101733",
  /** Second lines on deep. */
  mist: "#D3DCEF",
};

export const LIGHT = {
  ...CONSTANT,
  canvas: "#E9ECF8",
  card: CONSTANT.white,
  tint: CONSTANT.mist,
  steel: "#7489B3",
  ink: CONSTANT.navy,
  muted: "#4D5878",
  accent: "#BE141C",
  deep: CONSTANT.navy,
  /** Tracks and second buttons on deep. */
  shade: "#343A52",
  progress: CONSTANT.navy,
  scrim: "#0A0D1CA8",
};

type Palette = typeof LIGHT;
export type ColorName = keyof Palette;

export const DARK: Palette = {
  ...CONSTANT,
  canvas: "#16171F",
  card: "#232634",
  tint: "#363C52",
  steel: "#7F93BC",
  ink: "#F2F4FC",
  muted: "#A9B2CC",
  accent: "#FF7A73",
  deep: "#26325F",
  shade: "#475177",
  progress: CONSTANT.gold,
  scrim: "#000000A8",
};
