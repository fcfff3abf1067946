import type { LoadBar } from "../../components/charts/LoadChart";
import type { Semester } from "../../domain/records";
import { emptySemesterStatistics, type Statistics } from "../../domain/statistics/statistics";
import { hoursInWords, semesterName } from "../../features/wording/wording";
import { t } from "../../translations";

const tickOf = (semester: Semester | null) =>
  semester
    ? t("semesters.termTick", {
        term: t(`shortTerm.${semester.term}`),
        year: String(semester.year).slice(-2),
      })
    : t("semesters.unassignedTick");

/** The load chart's bars, one for each term and one for Unassigned, and its spoken summary. */
export function termLoads(semesters: readonly Semester[], statistics: Statistics, now?: Semester) {
  const loads = [...semesters, null]
    .map((semester) => ({
      semester,
      ...(statistics.semesters.get(semester?.id ?? null) ?? emptySemesterStatistics()),
    }))
    .filter(({ semester, courses }) => semester || courses > 0);
  type Load = (typeof loads)[number];
  const wordsOf = ({ semester, halfHours }: Load) => ({
    name: semesterName(semester),
    hours: hoursInWords(halfHours),
  });

  const terms = loads.filter(({ semester }) => semester);
  const most = Math.max(...terms.map(({ halfHours }) => halfHours));
  const fullest = terms.find(({ halfHours }) => halfHours === most && most > 0);
  const current = terms.find(({ semester }) => semester === now);
  const unassigned = loads[terms.length];
  const summary = [
    t("semesters.chart", { semesters: t("count.semesters", { count: terms.length }) }),
    fullest && t("semesters.chartFullest", wordsOf(fullest)),
    current && t("semesters.chartNow", wordsOf(current)),
    unassigned && t("semesters.chartUnassigned", wordsOf(unassigned)),
  ];

  return {
    summary: summary.filter(Boolean).join(" "),
    bars: loads.map((load): LoadBar => ({
      id: load.semester?.id ?? null,
      halfHours: load.halfHours,
      byStatus: load.byStatus,
      isNow: load === current,
      words: () => ({
        tick: tickOf(load.semester),
        spoken: t(load === current ? "semesters.barNow" : "semesters.bar", wordsOf(load)),
      }),
    })),
  };
}
