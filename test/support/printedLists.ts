import * as fc from "fast-check";
import Papa from "papaparse";
import { TERMS } from "../../src/domain/records";

/** What a list must give back, however it is printed. */
export interface PrintedCourse {
  code: string;
  title: string;
  hours: number;
  grade: string | null;
  term: (typeof SEASONS)[number];
  year: number;
}

const SEASONS = [TERMS[1], TERMS[2], TERMS[3]] as const;
const POINTS: Record<string, number> = { A: 4, "A-": 3.7, "B+": 3.3, B: 3, C: 2, D: 1, F: 0, W: 0 };
const SUBJECTS = ["BIO ", "MATH", "CS-", "MS&E ", "HIST*", "PHYS_V "];
/** Many end, or begin, like something else. */
const TITLES = [
  "General Biology",
  "Calculus I",
  "Programming in C",
  "Physics 2",
  "Physics 2 Lab",
  "US HISTORY SINCE 1877",
  "Rise and Fall of Rome",
  "First Year Seminar",
  "Reading, Writing & Rhetoric",
  "Heat Transfer",
  "Compliance and Audit",
  "Français écrit",
];

const at = <T>(items: readonly T[], index: number) => items[index % items.length]!;

/** Five courses a term, chosen by the numbers. The last term may be in progress. */
export function transcriptOf(numbers: readonly number[], isUnfinished: boolean): PrintedCourse[] {
  const perTerm = Math.max(5, Math.ceil(numbers.length / 60));
  const lastTerm = Math.floor((numbers.length - 1) / perTerm);
  return numbers.map((number, index) => {
    const term = Math.floor(index / perTerm);
    return {
      code: `${at(SUBJECTS, number)}${101 + index}`,
      title: at(TITLES, number >> 3),
      hours: at([3, 4, 3, 1, 1.5, 2, 5], number >> 7),
      grade: isUnfinished && term === lastTerm ? null : at(Object.keys(POINTS), number >> 10),
      term: at(SEASONS, term),
      year: 2015 + Math.floor(term / SEASONS.length),
    };
  });
}

export const anyTranscript = fc
  .tuple(fc.array(fc.noBias(fc.nat(2 ** 16)), { minLength: 11, maxLength: 30 }), fc.boolean())
  .map(([numbers, isUnfinished]) => transcriptOf(numbers, isUnfinished));

const ORDERS = [
  ["Course", "Title", "Credits", "Grade"],
  ["Course", "Title", "Grade", "Credits", "Points"],
  ["Course", "Title", "Attempted", "Earned", "Grade", "Points"],
  ["Course", "Title", "Term", "Grade", "Credits"],
  ["Course", "Title", "Grade", "Credits", "Term"],
  ["Term", "Course", "Credits", "Grade", "Title"],
  ["Title", "Course", "Credits", "Grade"],
] as const;

const TERM_STYLES = {
  plain: ({ term, year }: PrintedCourse) => `${term} ${year}`,
  yearFirst: ({ term, year }: PrintedCourse) => `${year} ${term} Semester`.toUpperCase(),
  short: ({ term, year }: PrintedCourse) => `${term.slice(0, 2).toUpperCase()}${year % 100}`,
};

export interface Layout {
  columns: (typeof ORDERS)[number];
  separator: " " | "   " | "\t" | " | " | "\n" | "," | ";";
  termStyle: keyof typeof TERM_STYLES;
  hasHeader: boolean;
  /** These three befall only text with spaces between its cells. */
  wrapsTitles: boolean;
  hasPageHeaders: boolean;
  isOneLine: boolean;
}

export const anyLayout = fc.record<Layout>({
  columns: fc.constantFrom(...ORDERS),
  separator: fc.constantFrom(" ", " ", " ", "   ", "\t", " | ", "\n", ",", ";"),
  termStyle: fc.constantFrom("plain", "yearFirst", "short"),
  hasHeader: fc.boolean(),
  wrapsTitles: fc.boolean(),
  hasPageHeaders: fc.boolean(),
  isOneLine: fc.boolean(),
});

function cellsOf(course: PrintedCourse, layout: Layout, wraps: boolean): string[] {
  const number = (value: number) =>
    value.toFixed(2).replace(".", layout.separator === ";" ? "," : ".");
  const points = course.hours * (POINTS[course.grade ?? ""] ?? 0);
  const cells = {
    Course: course.code,
    Title: wraps ? course.title.replace(/ (?=\D{4,}$)/, "\n") : course.title,
    Credits: number(course.hours),
    Attempted: number(course.hours),
    Earned: number(points > 0 ? course.hours : 0),
    Grade: course.grade ?? "",
    Points: course.grade || layout.columns[2] !== "Grade" ? number(points) : "",
    Term: TERM_STYLES[layout.termStyle](course),
  };
  return layout.columns.map((column) => cells[column]);
}

export function printList(courses: readonly PrintedCourse[], layout: Layout): string {
  const { columns, separator } = layout;
  // Only between its code and its figures can a title be told from the lines around it.
  const isLoose = separator === " " && columns[1] === "Title";
  const hasHeadings = !columns.some((column) => column === "Term");
  const rows = courses.flatMap((course, index) => {
    const startsTerm = hasHeadings && course.term !== courses[index - 1]?.term;
    const startsPage = isLoose && layout.hasPageHeaders && index % 7 === 6;
    return [
      ...(startsTerm && index > 0 ? [["Term GPA", "3.25"]] : []),
      ...(startsPage ? [["Example College Page 2 of 9"], ["Name: Sam Sample ID: 0012345"]] : []),
      ...(startsTerm ? [[TERM_STYLES[layout.termStyle](course)]] : []),
      ...(layout.hasHeader && (startsTerm || index === 0) ? [[...columns]] : []),
      cellsOf(course, layout, isLoose && layout.wrapsTitles),
    ];
  });
  if (separator === "," || separator === ";") return Papa.unparse(rows, { delimiter: separator });
  const text = rows.map((cells) => cells.join(separator)).join("\n");
  return isLoose && layout.isOneLine ? text.replace(/\s+/g, " ") : text;
}
