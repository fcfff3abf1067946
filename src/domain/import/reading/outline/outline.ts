import { LIMITS } from "../../../limits";
import { rowsOf, type Entry, type Line, type Row } from "../entries";
import type { ListedTerm } from "../listedCourses";
import { isHeader } from "../tables/columns";
import {
  DEGREE,
  EXCLUSION,
  REPEAT_REMARK,
  SECTIONS,
  SUMMARY,
  TRANSFER_REMARK,
} from "../vocabulary";
import { only, type Flag } from "../words/tokens";
import { keysOf } from "../words/words";
import {
  cutTo,
  groupHeadedBy,
  requiredHoursIn,
  totalHoursIn,
  type GroupHeading,
} from "./groupHeadings";
import { NO_TERM, termCompleter, termsHeadedBy } from "./termHeadings";

type Section = keyof typeof SECTIONS;

/** A row with what the headings above it, and the remarks below it, say. */
export interface PlacedRow extends Row {
  placed: ListedTerm;
  /** Tells apart the headings that rows stand under. */
  part: number;
}

export interface Outline {
  rows: PlacedRow[];
  headings: GroupHeading[];
  /** Hours that are printed as a total. */
  totals: number[];
}

const SECTION_FLAGS: Partial<Record<Section, Flag>> = {
  transfer: "transfer",
  inProgress: "in_progress",
  planned: "planned",
};

function sectionOf({ tokens }: Line): Section | undefined {
  const keys = keysOf(tokens);
  const section = (Object.keys(SECTIONS) as Section[]).find((name) => SECTIONS[name].test(keys));
  // "Transfer credits: 12" is a total.
  const isTotal = tokens
    .slice(0, 4)
    .some((token) => token.kind === "amount" || SUMMARY.test(token.key));
  return section === "transfer" && isTotal ? undefined : section;
}

function remarkIn({ tokens }: Line): Flag[] {
  const keys = keysOf(tokens);
  if (TRANSFER_REMARK.test(keys)) return ["transfer"];
  if (!REPEAT_REMARK.test(keys)) return [];
  return EXCLUSION.test(keys) ? ["repeat", "excluded"] : ["repeat"];
}

/** Walks down a list, and gives each row its term, group and section. */
export function outlineOf(entries: readonly Entry[]): Outline {
  const outline: Outline = { rows: [], headings: [], totals: [] };
  const complete = termCompleter(entries);
  const headed = entries.map((entry, at) =>
    entry.kind === "line" ? termsHeadedBy(entry, entries[at - 1]) : [],
  );
  const rows = rowsOf(entries);
  const hasGrades = rows.some((row) => row.grade);
  // As in an audit, where terms then say nothing of the list's parts.
  const isTermPerRow =
    rows.length > 1 &&
    entries.filter((entry, at) => entry.kind === "row" && (entry.when || headed[at - 1]?.length))
      .length >
      0.8 * rows.length;

  let terms: { placed: ListedTerm; isUnsure?: boolean }[] = [];
  let section: Section = "own";
  let group: GroupHeading | null = null;
  let part = 0;
  let rowsInSection = 0;

  function addRow(row: Row) {
    // Alone, a season beside a course says when it is offered.
    const isOffered = !row.isTabular && !row.grade && row.when?.term && !row.when.year;
    const own =
      row.when && !isOffered ? { placed: complete(row.when), isUnsure: row.when.isUnsure } : null;
    const { placed = NO_TERM, isUnsure } = own ?? terms[row.side] ?? terms[0] ?? {};
    // Transfer credit earns no points, so the section has ended unannounced.
    if (section === "transfer" && rowsInSection < 0 && row.points && row.points !== row.hours)
      section = "own";
    const flag = SECTION_FLAGS[section];
    outline.rows.push({
      ...row,
      placed,
      part,
      groups:
        row.groups.length > 0
          ? row.groups.map((name) => cutTo(name, LIMITS.nameLength))
          : group
            ? [group.name]
            : [],
      flags: flag ? [...row.flags, flag] : row.flags,
      doubts: isUnsure ? [...row.doubts, "unsureTerm"] : row.doubts,
    });
  }

  function readGroupLine(line: Line, at: number) {
    const total = totalHoursIn(line.tokens, hasGrades);
    if (total) outline.totals.push(total);
    const heading = groupHeadedBy(line.tokens, entries[at + 1]);
    if (!heading) {
      if (group && outline.rows.at(-1)?.part !== part) group.hours ??= requiredHoursIn(line.tokens);
      return;
    }
    if (heading.sign !== "verdict") {
      if (
        group?.sign === "verdict" ||
        (terms.length > 0 && !isTermPerRow && (hasGrades || !heading.hours))
      )
        return;
      const next = entries
        .slice(at + 1, at + 3)
        .find((entry) => entry.kind === "row" || !isHeader(entry.tokens));
      if (
        heading.sign === "place" &&
        (hasGrades || next?.kind !== "row" || outline.rows.at(-1)?.part !== part)
      )
        return;
    }
    outline.headings.push(heading);
    if (heading.hours && DEGREE.test(heading.name.toLowerCase()))
      outline.totals.push(heading.hours);
    [group, section, terms] = [heading, "own", []];
    part++;
  }

  function readLine(line: Line, at: number) {
    const newTerms = (headed[at] ?? []).map((when) => ({
      placed: complete(when),
      isUnsure: when.isUnsure,
    }));
    if (newTerms.length > 0) {
      terms = [...terms.slice(0, line.side), ...newTerms];
      if (!isTermPerRow && group?.sign !== "verdict") group = null;
      rowsInSection = -1;
      return;
    }
    const remark = remarkIn(line);
    const isBelowRow = entries.slice(Math.max(0, at - 2), at).some((entry) => entry.kind === "row");
    if (remark.length > 0) return isBelowRow && outline.rows.at(-1)?.flags.push(...remark);

    const newSection = sectionOf(line);
    const isVerdict =
      only(line.tokens, "word").length === 0 &&
      group?.sign === "verdict" &&
      outline.rows.at(-1)?.part !== part;
    if (!newSection) return readGroupLine(line, at);
    if (isVerdict) return;
    if (newSection === "transfer" && !headed[at - 1]?.length && section !== "transfer") terms = [];
    [section, group, rowsInSection] = [newSection, null, 0];
    part++;
  }

  entries.forEach((entry, at) => (entry.kind === "row" ? addRow(entry) : readLine(entry, at)));
  return outline;
}
