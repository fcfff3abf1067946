import type { GpaDigits, Plan, ScaleEntryDraft } from "./records";

export const PRESETS = ["thirds", "tenths", "whole", "halves"] as const;
export type Preset = (typeof PRESETS)[number];

/** No A+, one that is worth an A, or one that is worth more. */
export const A_PLUSES = ["none", "level", "above"] as const;
export type APlus = (typeof A_PLUSES)[number];

// prettier-ignore
const POINTS: Record<Preset, Record<string, number>> = {
  thirds: { A: 4, "A-": 3.67, "B+": 3.33, B: 3, "B-": 2.67, "C+": 2.33, C: 2, "C-": 1.67, "D+": 1.33, D: 1, "D-": 0.67, F: 0 },
  tenths: { A: 4, "A-": 3.7, "B+": 3.3, B: 3, "B-": 2.7, "C+": 2.3, C: 2, "C-": 1.7, "D+": 1.3, D: 1, "D-": 0.7, F: 0 },
  whole: { A: 4, B: 3, C: 2, D: 1, F: 0 },
  halves: { A: 4, AB: 3.5, B: 3, BC: 2.5, C: 2, D: 1, F: 0 },
};

export const aPlusPoints = (preset: Preset, aPlus: Exclude<APlus, "none">) =>
  ({ level: 4, above: preset === "thirds" ? 4.33 : 4.3 })[aPlus];

export const presetLetters = (preset: Preset, aPlus: APlus = "none"): ScaleEntryDraft[] => [
  ...(aPlus === "none" ? [] : [{ letter: "A+", points: aPlusPoints(preset, aPlus) }]),
  ...Object.entries(POINTS[preset]).map(([letter, points]) => ({ letter, points })),
];

export const DEFAULT_LETTERS = presetLetters("thirds");

export const hasSameLetters = (a: readonly ScaleEntryDraft[], b: readonly ScaleEntryDraft[]) =>
  a.length === b.length &&
  a.every(({ letter, points }) =>
    b.some((other) => other.letter === letter && other.points === points),
  );

export interface SchoolChoice extends GpaDigits {
  /** Null keeps the scale that the plan has. */
  preset: Preset | null;
  aPlus: APlus;
}

const SCALES = PRESETS.flatMap((preset) => A_PLUSES.map((aPlus) => ({ preset, aPlus })));
const OWN_SCALE = { preset: null, aPlus: "none" } as const;

/** Every choice there is, those that change the least first. */
export const SCHOOL_CHOICES: readonly SchoolChoice[] = [OWN_SCALE, ...SCALES].flatMap((scale) =>
  ([2, 3] as const).flatMap((gpaDecimals) =>
    (["round", "cut"] as const).map((gpaRounding) => ({ ...scale, gpaDecimals, gpaRounding })),
  ),
);

export function schoolChoiceOf({
  scale,
  preferences: { gpaDecimals, gpaRounding },
}: Plan): SchoolChoice {
  const known = SCALES.find(({ preset, aPlus }) =>
    hasSameLetters(scale, presetLetters(preset, aPlus)),
  );
  return { ...(known ?? OWN_SCALE), gpaDecimals, gpaRounding };
}
