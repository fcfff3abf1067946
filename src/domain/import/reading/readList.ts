import { BACKUP_FORMAT } from "../../backup/format";
import { LIMITS } from "../../limits";
import { checkKind, checkSize } from "./bytes";
import { coursesOf } from "./courses";
import {
  UnreadableListError,
  type CourseList,
  type ListedCourse,
  type ListRefusal,
} from "./listedCourses";
import { outlineOf, type Outline } from "./outline/outline";
import { printedGpas } from "./outline/printedGpa";
import { termKey, termOrder } from "./outline/termHeadings";
import { checkPoints } from "./points";
import { readEntries } from "./readEntries";
import { joinReprints } from "./reprints";
import { unreadIn } from "./unread";
import { tokenizer } from "./words/tokens";
import { tidyText } from "./words/words";

function refuseIf(isSo: boolean, refusal: ListRefusal): void {
  if (isSo) throw new UnreadableListError(refusal);
}

// A text this long takes a phone a moment to read.
const SLOW_LENGTH = 50_000;

/** Refuses at once, without reading it, a text that can be no list. */
function checkText(text: string): void {
  refuseIf(/^\s*\{/.test(text) && text.includes(`"${BACKUP_FORMAT}"`), "backup");
  checkKind(text.slice(0, 16));
  checkSize(text.length);
  checkSize(new TextEncoder().encode(text).length);
  // UTF-16 without its mark passes for UTF-8, with a NUL beside each letter.
  refuseIf(/(?:[^\0]\0){4}/.test(text), "notUtf8");
  refuseIf(!/[^\s\u200b-\u200f\u2060]/.test(text), "empty");
  if (text.length < SLOW_LENGTH) return;
  refuseIf(!/\d/.test(text) || !/[^\s\d.,;]{2}/.test(text), "noCourses");
  refuseIf(
    new Set(text.match(/^\W?[A-Z]{2,8}\W?\d{3}.*\D\d.*$/gm)).size > LIMITS.courses,
    "tooManyCourses",
  );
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
  const entries = readEntries(tidyText(pasted), tokenizer(letters));
  const outline = outlineOf(entries);
  const rows = joinReprints(outline.rows);
  refuseIf(rows.length === 0, "noCourses");
  refuseIf(rows.length > LIMITS.courses, "tooManyCourses");

  const { letterPoints, odd } = checkPoints(rows);
  const courses = coursesOf(rows, odd, letters);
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
    letterPoints,
    unread: unreadIn(entries),
  };
}
