import { letterKey } from "../../grades";

export type MarkMeaning =
  /** A letter of the student's scale, as the scale spells it. */
  | { kind: "letter"; letter: string }
  /** Transfer credit, with a letter of the scale or with no grade. */
  | { kind: "transfer"; letter: string | null }
  | { kind: "pass" | "inProgress" | "withdrawn" | "leftOut" | "unknown" };

const MARKS = {
  pass: "P S CR CE PASS",
  transfer: "T TR",
  inProgress: "IP IPR RG I",
  withdrawn: "W WD U NC NP",
  leftOut: "AU",
} as const;

const KINDS = new Map(
  (Object.keys(MARKS) as (keyof typeof MARKS)[]).flatMap((kind) =>
    MARKS[kind].split(" ").map((mark) => [mark, kind] as const),
  ),
);

/** What a printed grade means. The student's own letters come first. */
export function meaningOfMark(mark: string, letters: readonly string[]): MarkMeaning {
  const own = (key: string) => letters.find((letter) => letterKey(letter) === key);
  const key = letterKey(mark);
  const letter = own(key);
  if (letter) return { kind: "letter", letter };
  const kind = KINDS.get(key);
  if (kind) return kind === "transfer" ? { kind, letter: null } : { kind };
  const transferred = key.startsWith("T") && own(key.slice(1));
  return transferred ? { kind: "transfer", letter: transferred } : { kind: "unknown" };
}
