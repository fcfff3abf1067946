import type { LoadBar } from "../../components/charts/LoadChart";
import type { Semester } from "../../domain/records";
import { emptySemesterStatistics, type Statistics } from "../../domain/statistics/statistics";
import { hoursInWords, semesterName } from "../../features/wording/wording";
import { t } from "../../translations";

interface TermLoad extends LoadBar {
  semester: Semester | null;
}

/** One for each term, and one for Unassigned where it holds courses. */
export const termLoads = (semesters: readonly Semester[], statistics: Statistics, now?: Semester) =>
  [...semesters, null].flatMap((semester): TermLoad[] => {
    const id = semester?.id ?? null;
    const { courses, halfHours, byStatus } =
      statistics.semesters.get(id) ?? emptySemesterStatistics();
    return semester || courses
      ? [{ id, semester, halfHours, byStatus, isNow: semester === now }]
      : [];
  });

const inWords = ({ semester, halfHours }: TermLoad) => ({
  name: semesterName(semester),
  hours: hoursInWords(halfHours),
});

export const barWords = (load: TermLoad) => ({
  spoken: t(load.isNow ? "semesters.barNow" : "semesters.bar", inWords(load)),
  tick: load.semester
    ? t("semesters.termTick", {
        term: t(`shortTerm.${load.semester.term}`),
        year: String(load.semester.year).slice(-2),
      })
    : t("semesters.unassignedTick"),
});

export function spokenLoads(loads: TermLoad[]): string {
  const terms = loads.filter(({ semester }) => semester);
  const most = Math.max(1, ...terms.map(({ halfHours }) => halfHours));
  const fullest = terms.find(({ halfHours }) => halfHours === most);
  const now = terms.find(({ isNow }) => isNow);
  const unassigned = loads[terms.length];
  return [
    t("semesters.chart", { semesters: t("count.semesters", { count: terms.length }) }),
    fullest && t("semesters.chartFullest", inWords(fullest)),
    now && t("semesters.chartNow", inWords(now)),
    unassigned && t("semesters.chartUnassigned", inWords(unassigned)),
  ]
    .filter(Boolean)
    .join(" ");
}
