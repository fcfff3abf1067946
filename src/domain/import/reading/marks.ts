import { letterKey } from "../../grades";
import { MARKS } from "./vocabulary";

export type MarkMeaning =
  /** A letter of the student's scale, as the scale spells it. */
  | { kind: "letter"; letter: string }
  /** Transfer credit, with a letter of the scale or with no grade. */
  | { kind: "transfer"; letter: string | null }
  | { kind: "pass" | "inProgress" | "withdrawn" | "leftOut" | "unknown" };

/** What a printed grade means. The student's own letters come first. */
export function meaningOfMark(mark: string, letters: readonly string[]): MarkMeaning {
  const own = (key: string) => letters.find((letter) => letterKey(letter) === key);
  const key = letterKey(mark);
  const letter = own(key);
  if (letter) return { kind: "letter", letter };
  const kind = MARKS.get(key);
  if (kind) return kind === "transfer" ? { kind, letter: null } : { kind };
  const transferred = key.startsWith("T") && own(key.replace(/^TR?/, ""));
  return transferred ? { kind: "transfer", letter: transferred } : { kind: "unknown" };
}

const LETTER = /^(?:TR?)?(?:[A-F][+-]?|AB|BC|CD)$/;

/** Whether some school prints this as a grade. */
export const isMark = (key: string) => LETTER.test(key) || MARKS.has(key);

export function isTransferMark(mark: string): boolean {
  const key = letterKey(mark);
  return MARKS.get(key) === "transfer" || (key.startsWith("T") && LETTER.test(key));
}

/** About what a letter is worth on a four-point scale: enough to tell points from hours. */
export function roughPoints(mark: string): number | null {
  const [, letter, rest] = /^([A-F])([B-D+-]?)$/.exec(letterKey(mark)) ?? [];
  if (!letter) return null;
  const step = rest === "+" ? 0.3 : rest === "-" ? -0.3 : rest ? -0.5 : 0;
  return Math.max(0, 4 - "ABCDEF".indexOf(letter) + step);
}

/** Schools differ by a third of a point on what a letter is worth. */
export const isAbout = (points: number, rough: number) => Math.abs(points - rough) < 0.36;
