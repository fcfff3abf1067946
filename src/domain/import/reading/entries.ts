import type { Doubt } from "./listedCourses";
import type { PrintedTerm } from "./words/terms";
import type { Flag, Token } from "./words/tokens";

interface Placed {
  /** Where terms stand side by side: 0 on the left. */
  side: number;
}

/** What a row says by itself, before the headings above it are applied. */
export interface Row extends Placed {
  kind: "row";
  code: string | null;
  title: string | null;
  hours: number | null;
  grade: string | null;
  points: number | null;
  when: PrintedTerm | null;
  groups: string[];
  flags: Flag[];
  doubts: Doubt[];
  /** All of it. One with neither code nor grade may yet prove to be a heading. */
  tokens: Token[];
  /** It fills a table's columns, so it is a course whatever its title. */
  isTabular: boolean;
}

/** Any other line: a heading, a total, a remark. */
export interface Line extends Placed {
  kind: "line";
  tokens: Token[];
}

/** What both readers make of a text, in its order. */
export type Entry = Row | Line;

/** More than any school gives for one course, in any unit. */
export const MOST_HOURS = 30;

export const lineOf = (tokens: Token[], side = 0): Line => ({ kind: "line", tokens, side });

export const rowsOf = (entries: readonly Entry[]) =>
  entries.filter((entry) => entry.kind === "row");
