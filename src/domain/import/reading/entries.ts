import type { Doubt } from "./listedCourses";
import type { PrintedTerm } from "./words/terms";
import type { Flag, Token } from "./words/tokens";

/** What a row says by itself, before the headings above it are applied. */
export interface Row {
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
export interface Line {
  kind: "line";
  tokens: Token[];
  /** Its courses are only mentioned: those to choose from, or another school's. */
  isMention?: boolean;
}

/** What both readers make of a text, in its order. */
export type Entry = Row | Line;

export const lineOf = (tokens: Token[]): Line => ({ kind: "line", tokens });

export const rowsOf = (entries: readonly Entry[]) =>
  entries.filter((entry) => entry.kind === "row");
