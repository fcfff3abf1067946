import { BACKUP_FORMAT } from "../../backup/format";
import { LIMITS } from "../../limits";
import { checkKind, checkSize } from "./bytes";
import { coursesOf, excerptOf } from "./courses";
import { rowsOf, type Entry } from "./entries";
import {
  UnreadableListError,
  type CourseList,
  type ListedCourse,
  type ListRefusal,
} from "./listedCourses";
import { outlineOf, type Outline } from "./outline/outline";
import { printedGpas } from "./outline/printedGpa";
import { termKey, termOrder } from "./outline/termHeadings";
import { weedRows } from "./outline/weedRows";
import { checkPoints } from "./points";
import { joinReprints } from "./reprints";
import { findTable, readTable } from "./tables/tables";
import { couldBeHours } from "./text/figureRuns";
import { readRunningText } from "./text/runningText";
import { MENTION, SUMMARY } from "./vocabulary";
import { only, tokenizer, type Tokenizer } from "./words/tokens";
import { keysOf, tidyText } from "./words/words";

function refuseIf(isSo: boolean, refusal: ListRefusal): void {
  if (isSo) throw new UnreadableListError(refusal);
}

function checkText(text: string): void {
  refuseIf(/^\s*\{/.test(text) && text.includes(`"${BACKUP_FORMAT}"`), "backup");
  checkKind(text.slice(0, 16));
  checkSize(text.length);
  checkSize(new TextEncoder().encode(text).length);
  // UTF-16 without its mark passes for UTF-8, with a NUL beside each letter.
  refuseIf(/(?:[^\0]\0){4}/.test(text), "notUtf8");
}

const countWhole = (entries: readonly Entry[]) =>
  rowsOf(entries).filter((row) => row.hours !== null && row.doubts.length === 0).length;

function readEntries(text: string, tokenize: Tokenizer): Entry[] {
  const table = findTable(text);
  const isSaved = table?.delimiter === "," || table?.delimiter === ";";
  const asRunningText = () =>
    weedRows(
      readRunningText(
        tokenize(isSaved ? table.rows.map((cells) => cells.join("\t")).join("\n") : text),
      ),
    );
  if (!table?.blocks) return asRunningText();

  const byColumns = weedRows(readTable(table.rows, table.blocks, tokenize));
  const whole = countWhole(byColumns);
  const rows = rowsOf(byColumns).length;
  if (rows > 0 && (isSaved || (whole === rows && unreadIn(byColumns).length === 0)))
    return byColumns;
  // A table that is copied from a page may keep its header and lose its cells.
  const running = asRunningText();
  return countWhole(running) > whole ? running : byColumns;
}

/** Lines that start with a code, or hold hours and a grade. */
function unreadIn(entries: readonly Entry[]): string[] {
  return entries.flatMap(({ kind, tokens }) => {
    if (kind === "row") return [];
    const hasFigures = tokens.some(
      (token, at) =>
        token.kind === "mark" &&
        /^[A-Z]/.test(token.text) &&
        [tokens[at - 1], tokens[at + 1]].some((one) => one && couldBeHours(one)),
    );
    const hasCode = only(tokens.slice(0, 2), "code").length > 0;
    const keys = keysOf(tokens);
    return (hasCode || hasFigures) && !SUMMARY.test(keys) && !MENTION.test(keys)
      ? excerptOf(tokens)
      : [];
  });
}

// Less than this is a term's total or a group's.
const LEAST_DEGREE_HOURS = 30;

function groupsAndDegree(courses: readonly ListedCourse[], { headings, totals }: Outline) {
  const within = (hours: number | null | undefined, most: number) =>
    hours && hours <= most && hours % 0.5 === 0 ? hours : null;
  const names = new Set(courses.flatMap((course) => course.groups));
  const hoursOf = new Map(headings.flatMap(({ name, hours }) => (hours ? [[name, hours]] : [])));
  const groups = [...names].map((name) => ({
    name,
    requiredHours: within(hoursOf.get(name), LIMITS.requiredHours),
  }));
  const required = groups.map((group) => group.requiredHours ?? 0);
  const sum = required.reduce((all, hours) => all + hours, 0);
  const covering = headings.flatMap(({ name, hours }) =>
    hours && !names.has(name) && sum > 0 && hours >= sum ? hours : [],
  );
  const most = [...totals, ...covering].reduce((a, b) => Math.max(a, b), 0);
  const isDegree = most >= LEAST_DEGREE_HOURS && required.every((hours) => hours <= most);
  return { groups, degreeHours: isDegree ? within(most, LIMITS.degreeHours) : null };
}

/** Reads the courses in a text, given the student's own letters. Throws UnreadableListError. */
export function readList(pasted: string, letters: readonly string[] = []): CourseList {
  checkText(pasted);
  const text = tidyText(pasted);
  refuseIf(!/\S/.test(text), "empty");

  const entries = readEntries(text, tokenizer(letters));
  const outline = outlineOf(entries);
  const rows = joinReprints(outline.rows);
  refuseIf(rows.length === 0, "noCourses");
  refuseIf(rows.length > LIMITS.courses, "tooManyCourses");

  const courses = coursesOf(rows, letters);
  const { groups, degreeHours } = groupsAndDegree(courses, outline);
  refuseIf(groups.length > LIMITS.groups, "tooManyGroups");
  const terms = new Set(courses.filter((course) => course.term ?? course.ordinal).map(termKey));
  refuseIf(terms.size > LIMITS.semesters, "tooManySemesters");

  const orders = courses.flatMap((course) => termOrder(course) ?? []);
  const isNewestFirst =
    orders.every((order, at) => order <= (orders[at - 1] ?? order)) && terms.size > 1;
  const printedGpa = printedGpas(entries).at(isNewestFirst ? 0 : -1) ?? null;
  return {
    courses,
    groups,
    degreeHours,
    printedGpa,
    letterPoints: checkPoints(courses),
    unread: unreadIn(entries),
  };
}
