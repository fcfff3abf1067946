import { LIMITS } from "../../../limits";
import { rowsOf, type Entry, type Line, type Row } from "../entries";
import type { ListedTerm } from "../listedCourses";
import { isHeader } from "../tables/columns";
import {
  DEGREE,
  EXCLUSION,
  OUTSIDE_GPA,
  REPEAT_REMARK,
  TRANSFER_REMARK,
  TRANSFER_SUMMARY,
} from "../vocabulary";
import type { PrintedTerm } from "../words/terms";
import { only, type Flag } from "../words/tokens";
import { cutTo, keysOf } from "../words/words";
import { groupHeadedBy, requiredHoursIn, totalHoursIn, type GroupHeading } from "./groupHeadings";
import { leavesTransfer, signpostsOf, type Section, type Signpost } from "./sections";
import { NO_TERM, termCompleter } from "./termHeadings";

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
const LONGEST_REMARK = 12;
const MORE_THAN_A_MAJOR = 90;

function remarkIn({ tokens }: Line): Flag[] {
  const keys = keysOf(tokens);
  if (TRANSFER_REMARK.test(keys)) return ["transfer"];
  if (tokens.length > LONGEST_REMARK) return [];
  if (REPEAT_REMARK.test(keys)) return EXCLUSION.test(keys) ? ["repeat", "excluded"] : ["repeat"];
  return OUTSIDE_GPA.test(keys) ? ["excluded"] : [];
}

/** Walks down a list, and gives each row its term, group and section. */
export function outlineOf(entries: readonly Entry[]): Outline {
  const outline: Outline = { rows: [], headings: [], totals: [] };
  const complete = termCompleter(entries);
  const place = (when: PrintedTerm) => ({ placed: complete(when), isUnsure: when.isUnsure });
  const posts = signpostsOf(entries);
  const rows = rowsOf(entries);
  const hasGrades = rows.some((row) => row.grade);
  const dated = entries.filter(
    (entry, at) => entry.kind === "row" && (entry.when || posts[at - 1]?.term),
  );
  // As in an audit, where terms then say nothing of the list's parts.
  const isTermPerRow =
    rows.length > 1 &&
    dated.length > 0.8 * rows.filter((row) => row.grade || !hasGrades || row.hours !== null).length;

  let term: ReturnType<typeof place> | undefined;
  let section: Section = "own";
  let termAtSection = NO_TERM;
  let group: GroupHeading | null = null;
  let part = 0;
  let isPartEmpty = true;
  const startPart = () => ([part, isPartEmpty] = [part + 1, true]);

  function addRow(row: Row, post: Signpost) {
    // Alone, a season beside a course says when it is offered.
    const isOffered = !row.isTabular && !row.grade && row.when?.term && !row.when.year;
    const own = row.when && !isOffered ? place(row.when) : null;
    const { placed = NO_TERM, isUnsure } =
      own ?? term ?? (post.closingTerm && place(post.closingTerm)) ?? {};
    const last = isPartEmpty ? undefined : outline.rows.at(-1);
    const mayLeave =
      section === "transfer" &&
      !post.isOwnAhead &&
      !own &&
      (last?.placed ?? termAtSection) !== placed;
    if (mayLeave && leavesTransfer(row, last, last?.placed !== NO_TERM)) section = "own";

    isPartEmpty = false;
    const flag = SECTION_FLAGS[section];
    const names = row.groups.length > 0 || !group ? row.groups : [group.name];
    outline.rows.push({
      ...row,
      placed,
      part,
      groups: names.map((name) => cutTo(name, LIMITS.nameLength)),
      flags: flag ? [...row.flags, flag] : [...row.flags],
      doubts: isUnsure ? [...row.doubts, "unsureTerm"] : [...row.doubts],
    });
  }

  function isHeadingHere({ sign, hours }: GroupHeading, at: number): boolean {
    if (sign === "verdict") return true;
    const isUnderTerm = term && !isTermPerRow;
    if (group?.sign === "verdict" || (isUnderTerm && (hasGrades || !hours))) return false;
    if (sign === "words") return section !== "transfer" || !isPartEmpty;
    const next = entries
      .slice(at + 1, at + 4)
      .find((entry) => entry.kind === "row" || !isHeader(entry.tokens));
    return !hasGrades && next?.kind === "row" && (!group || !isPartEmpty);
  }

  function readGroupLine(line: Line, at: number) {
    // A transcript's total is what has been taken so far, and a plan by terms covers the degree.
    const total = totalHoursIn(line.tokens, hasGrades ? Infinity : term ? 0 : MORE_THAN_A_MAJOR);
    if (total) outline.totals.push(total);
    const heading = groupHeadedBy(line.tokens, entries[at - 1], entries[at + 1]);
    if (!heading && group && isPartEmpty) group.hours ??= requiredHoursIn(line.tokens);
    // In an audit, any line may be a heading that went unrecognised.
    if (isTermPerRow) part++;
    if (!heading || !isHeadingHere(heading, at)) return;
    outline.headings.push(heading);
    if (heading.hours && DEGREE.test(heading.name.toLowerCase()))
      outline.totals.push(heading.hours);
    [group, section, term] = [heading, "own", undefined];
    startPart();
  }

  function startSection(next: Section, line: Line, at: number) {
    // "In progress" below a requirement's name is its verdict.
    if (group?.sign === "verdict" && isPartEmpty && only(line.tokens, "word").length === 0) return;
    const last = outline.rows.at(-1);
    const isTermEmpty =
      (last?.placed !== term?.placed || (next === "transfer" && last?.flags.includes(next))) &&
      !posts[at]?.isOwnAhead;
    const isInTerm = posts[at]?.isInsideTerm || posts[at - 1]?.term || isTermEmpty;
    if (next !== section && [next, section].includes("transfer") && !isInTerm) term = undefined;
    [section, group, termAtSection] = [next, null, term?.placed ?? NO_TERM];
    startPart();
  }

  function readLine(line: Line, post: Signpost, at: number) {
    const remark = remarkIn(line);
    const isLastTotal =
      TRANSFER_SUMMARY.test(keysOf(line.tokens)) ||
      (post.isInsideTerm && !posts[at + 1]?.isInsideTerm);
    if (post.term) {
      const named = place(post.term);
      // On a transcript, "Freshman" below a term is the student's standing.
      const isInTerm =
        hasGrades && term?.placed.year && outline.rows.at(-1)?.placed !== term.placed;
      if (named.placed.year || !isInTerm) term = named;
      if (!isTermPerRow && group?.sign !== "verdict") group = null;
    } else if (remark.length > 0) {
      const isBelowRow = rowsOf(entries.slice(Math.max(0, at - 2), at)).length > 0;
      if (isBelowRow) outline.rows.at(-1)?.flags.push(...remark);
    } else if (post.section) startSection(post.section, line, at);
    else if (section === "transfer" && !post.isOwnAhead && isLastTotal) section = "own";
    else readGroupLine(line, at);
  }

  posts.forEach((post, at) => {
    const entry = entries[at];
    if (entry?.kind === "row") addRow(entry, post);
    else if (entry) readLine(entry, post, at);
  });
  // Alone, a line that only stands above the rows is the list's title, or the student's name.
  const [first, second] = outline.headings;
  if (first?.sign === "place" && !second)
    for (const row of outline.rows) row.groups = row.groups.filter((name) => name !== first.name);
  return outline;
}
