import type { SemesterSummary } from "../../components/headings/SemesterHeading";
import type { GpaDigits, SemesterDraft } from "../../domain/records";
import { formatGpa, toHours } from "../../domain/statistics/figures";
import { emptySemesterStatistics, type GroupStatistics } from "../../domain/statistics/statistics";
import { semesterName } from "./wording";

// What a heading shows. A record that isn't saved yet has no figures.

export const semesterSummary = (
  semester: SemesterDraft | null,
  digits: GpaDigits,
  figures = emptySemesterStatistics(),
): SemesterSummary => ({
  name: semesterName(semester),
  courses: figures.courses,
  hours: toHours(figures.halfHours),
  gpa: formatGpa(figures.gpa, digits),
});

/** Completed hours, over the required hours or, where none are required, over the listed ones. */
export const groupHours = (
  requiredHours: number | null | undefined,
  figures?: GroupStatistics,
) => ({
  completedHours: toHours(figures?.progress.completed ?? 0),
  goalHours: requiredHours || toHours(figures?.listedHalfHours ?? 0),
});
