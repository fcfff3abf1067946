import type { SemesterSummary } from "../../components/headings/SemesterHeading";
import type { SemesterDraft } from "../../domain/records";
import { formatGpa, toHours } from "../../domain/statistics/figures";
import { emptySemesterStatistics, type GroupStatistics } from "../../domain/statistics/statistics";
import { semesterName } from "./wording";

// What a heading shows. A record that isn't saved yet has no figures.

export const semesterSummary = (
  semester: SemesterDraft | null,
  figures = emptySemesterStatistics(),
): SemesterSummary => ({
  name: semesterName(semester),
  courses: figures.courses,
  hours: toHours(figures.halfHours),
  gpa: formatGpa(figures.gpa),
});

/** Completed hours, over the required hours or, where none are required, over the listed ones. */
export const groupHours = (
  requiredHours: number | null | undefined,
  figures?: GroupStatistics,
) => ({
  completedHours: toHours(figures?.completedHalfHours ?? 0),
  goalHours: requiredHours || toHours(figures?.listedHalfHours ?? 0),
});
