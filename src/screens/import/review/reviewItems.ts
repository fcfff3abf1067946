import type { Review, ReviewedGroup } from "../../../domain/import/review";
import type { Row } from "../../../domain/import/rows";
import { semesterIdentity, semesterSortKey } from "../../../domain/semesters";
import { dotted, semesterName } from "../../../features/wording/wording";
import { t } from "../../../translations";
import { hoursName, yearlessName } from "./rowWords";

type Section = [Row, ...Row[]];

interface Slice {
  first: boolean;
  last: boolean;
}

export type ReviewItem = { key: string } & (
  | { kind: "heading"; title: string; aside?: string }
  | ({ kind: "group"; group: ReviewedGroup } & Slice)
  | ({ kind: "row"; row: Row } & Slice)
);

const sliceOf = (at: number, all: readonly unknown[]): Slice => ({
  first: at === 0,
  last: at === all.length - 1,
});

function sectionKey({ course: { semester, groups }, listed: { ordinal, term } }: Row): string {
  if (semester) return `semester ${semesterIdentity(semester)}`;
  return ordinal === null ? `group ${groups[0] ?? ""}` : `term ${ordinal} ${term}`;
}

const sectionTitle = ({ course: { semester, groups }, listed }: Row) =>
  semester ? semesterName(semester) : (yearlessName(listed) ?? groups[0] ?? t("review.noSemester"));

/** Semesters in the calendar's order, and then the rest in the list's. */
function sectionsOf(rows: readonly Row[]): Section[] {
  const sections = new Map<string, Section>();
  for (const row of rows) {
    const section = sections.get(sectionKey(row));
    if (section) section.push(row);
    else sections.set(sectionKey(row), [row]);
  }
  const place = ([{ course }]: Section) =>
    course.semester ? semesterSortKey(course.semester) : Number.MAX_SAFE_INTEGER;
  return [...sections.values()].sort((a, b) => place(a) - place(b));
}

function loadInWords(rows: readonly Row[]): string {
  const checked = rows.filter((row) => row.isChecked);
  const courses = t("count.courses", { count: rows.length });
  return dotted(
    checked.length < rows.length ? t("review.someOf", { some: checked.length, courses }) : courses,
    hoursName(checked.reduce((hours, row) => hours + row.course.creditHours, 0)),
  );
}

export function reviewItems({ groups, rows }: Review): ReviewItem[] {
  const groupItems = groups.map((group, at): ReviewItem => ({
    kind: "group",
    key: `group ${at}`,
    group,
    ...sliceOf(at, groups),
  }));
  if (groups.length > 0) {
    groupItems.unshift({ kind: "heading", key: "groups", title: t("review.groups") });
  }
  return groupItems.concat(
    sectionsOf(rows).flatMap((section): ReviewItem[] => [
      {
        kind: "heading",
        key: `under ${sectionKey(section[0])}`,
        title: sectionTitle(section[0]),
        aside: loadInWords(section),
      },
      ...section.map((row, at): ReviewItem => ({
        kind: "row",
        key: `row ${row.at}`,
        row,
        ...sliceOf(at, section),
      })),
    ]),
  );
}
