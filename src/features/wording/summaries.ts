import type { GroupSummary } from "../../components/headings/GroupHeading";
import type { SemesterSummary } from "../../components/headings/SemesterHeading";
import type { GpaDigits, GroupDraft, SemesterDraft } from "../../domain/records";
import { formatGpa, toHours } from "../../domain/statistics/figures";
import {
  emptyGroupStatistics,
  emptySemesterStatistics,
  halfHoursToChoose,
} from "../../domain/statistics/statistics";
import { groupName, semesterName } from "./wording";

// What a heading shows. A record that isn't saved yet has no figures.

export const semesterSummary = (
  semester: SemesterDraft | null,
  digits: GpaDigits,
  figures = emptySemesterStatistics(),
): SemesterSummary => ({
  name: semesterName(semester && { ...semester, label: null }),
  label: semester?.label,
  courses: figures.courses,
  hours: toHours(figures.halfHours),
  gpa: formatGpa(figures.gpa, digits),
});

/** The goal is the required hours or, where none are required, the listed ones. */
export const groupSummary = (
  group: GroupDraft | null,
  figures = emptyGroupStatistics(group?.requiredHours ?? null),
): GroupSummary => {
  const { completed, ...left } = figures.progress;
  return {
    name: groupName(group),
    completedHours: toHours(completed),
    goalHours: toHours(figures.requiredHalfHours || figures.listedHalfHours),
    ...left,
    toChoose: halfHoursToChoose(figures),
  };
};
