import type { Plan } from "../../domain/records";
import { formatGpa, toHours } from "../../domain/statistics/figures";
import type { Statistics } from "../../domain/statistics/statistics";
import type { Tally } from "../../domain/statistics/tally";
import { t } from "../../translations";
import { dotted, gpaArithmetic, groupName, semesterName } from "../../features/wording/wording";

interface GpaRow {
  key: string;
  gpa: Tally;
  title: string;
  detail: string;
}

/** Those that hold graded hours, the ownerless bucket too, so that they add up to the total. */
export function withGradedHours<Owner extends { id: string }, Figures extends { gpa: Tally }>(
  owners: readonly Owner[],
  figures: ReadonlyMap<string | null, Figures>,
) {
  return [...owners, null].flatMap((owner) => {
    const own = figures.get(owner?.id ?? null);
    return own && own.gpa.halfHours > 0 ? [{ ...own, owner }] : [];
  });
}

const gradedHours = (gpa: Tally) => t("count.gradedHours", { count: toHours(gpa.halfHours) });

export function breakdownSections(plan: Plan, statistics: Statistics) {
  const bySemester = withGradedHours(plan.semesters, statistics.semesters).map(
    ({ owner, gpa, cumulative }) => ({
      key: `semester-${owner?.id ?? ""}`,
      gpa,
      title: semesterName(owner),
      detail: dotted(
        gradedHours(gpa),
        t("breakdown.cumulativeGpa", { gpa: formatGpa(cumulative, plan.preferences) }),
      ),
    }),
  );
  const byGroup = withGradedHours(plan.groups, statistics.groups).map(({ owner, gpa }) => ({
    key: `group-${owner?.id ?? ""}`,
    gpa,
    title: groupName(owner),
    detail: gradedHours(gpa),
  }));
  const { gpa, gpaWithTransfer } = statistics;
  const overlaps = byGroup.reduce((sum, row) => sum + row.gpa.halfHours, 0) > gpa.halfHours;
  const sections: { title: string; note?: string; data: GpaRow[] }[] = [
    { title: t("breakdown.bySemester"), data: bySemester },
    {
      title: t("breakdown.byGroup"),
      note: overlaps ? t("breakdown.shared") : undefined,
      data: byGroup,
    },
  ];

  if (gpaWithTransfer.halfHours > gpa.halfHours) {
    const row = {
      key: "transfer",
      gpa: gpaWithTransfer,
      title: t("breakdown.includingTransfer"),
      detail: gpaArithmetic(gpaWithTransfer),
    };
    sections.push({ title: t("breakdown.withTransfer"), data: [row] });
  }
  return sections.filter((section) => section.data.length > 0);
}

/** Why there is no overall GPA. */
export function lackOfGpa({ gpaWithTransfer, distribution }: Statistics) {
  if (gpaWithTransfer.halfHours > 0) return "onlyTransfer";
  return distribution.some(({ count }) => count > 0) ? "noneCount" : "noGrades";
}
