import { LIMITS } from "../../limits";
import { STATUSES, type Status } from "../../records";
import type { Row } from "./entries";
import type { Doubt, ListedCourse } from "./listedCourses";
import { isTransferMark, meaningOfMark, roughPoints } from "./marks";
import type { PlacedRow } from "./outline/outline";
import { termOrder } from "./outline/termHeadings";
import { OPEN_SLOT } from "./vocabulary";
import type { Token } from "./words/tokens";
import { cutTo, textOf } from "./words/words";

const PRINTED_LENGTH = 160;

export const excerptOf = (tokens: readonly Token[]) => cutTo(textOf(tokens), PRINTED_LENGTH);

function limitsBroken({ code, title, hours, grade }: PlacedRow): Doubt[] {
  const isOver = (text: string | null, most: number) => text !== null && cutTo(text, most) !== text;
  const doubts: (Doubt | false)[] = [
    hours === null && "noHours",
    hours !== null && (hours > LIMITS.creditHours || hours % 0.5 !== 0) && "hoursOutsideLimits",
    // A failed course earns none, so these may not be the hours attempted.
    hours === 0 && roughPoints(grade ?? "") === 0 && "unsureHours",
    isOver(code, LIMITS.codeLength) && "codeTooLong",
    isOver(title, LIMITS.titleLength) && "titleTooLong",
  ];
  return doubts.filter((doubt) => doubt !== false);
}

/** Gives rows their status, which for one without a grade depends on the others' terms. */
export function coursesOf(
  rows: readonly PlacedRow[],
  withOddPoints: ReadonlySet<Row>,
  letters: readonly string[],
): ListedCourse[] {
  const isFinished = ({ grade, flags }: PlacedRow) => {
    if (!grade) return false;
    const { kind } = meaningOfMark(grade, letters);
    const isStandIn =
      kind === "unknown" && flags.includes("in_progress") && !/^[A-F\d]/i.test(grade);
    return kind !== "inProgress" && !isStandIn;
  };
  const finished = new Set(rows.filter(isFinished));
  const ordersOf = (some: readonly PlacedRow[]) =>
    some.flatMap((row) => termOrder(row.placed) ?? []);
  const lastGraded = Math.max(...ordersOf([...finished]));
  const current = Math.min(
    ...ordersOf(rows.filter((row) => !finished.has(row))).filter((order) => order >= lastGraded),
  );
  const isTranscript = rows.some((row) => row.grade || row.points === 0);
  const hasCodes = rows.some((row) => row.code);

  return rows.map((row) => {
    const { code, title, hours, grade, points, groups, flags } = row;
    const order = termOrder(row.placed);
    const isTransfer =
      flags.includes("transfer") ||
      (!!grade && isTransferMark(grade) && meaningOfMark(grade, letters).kind !== "letter");
    const graded: Status | undefined = finished.has(row)
      ? "completed"
      : grade
        ? "in_progress"
        : undefined;
    const said = STATUSES.find((status) => flags.includes(status));
    const known = graded ?? said ?? (isTransfer ? "completed" : undefined);
    const isGradeMissing = !known && order !== null && order < lastGraded && hours !== 0;
    const isGradeEarly = graded === "completed" && !!said && said !== "completed";
    const doubts = [...limitsBroken(row), ...row.doubts];
    if (isGradeMissing || isGradeEarly) doubts.push("unsureGrade");
    // An attempt that a later one replaced is printed without its points.
    const isForgiven = withOddPoints.has(row) && points === 0 && flags.includes("repeat");
    if (withOddPoints.has(row) && !isForgiven) doubts.push("pointsDisagree");
    return {
      code,
      title,
      hours,
      grade,
      ...row.placed,
      status:
        known ?? (isTranscript && order !== null && order <= current ? "in_progress" : "planned"),
      isTransfer,
      groups,
      isExcluded: isForgiven || flags.includes("excluded"),
      isOpenSlot:
        !code &&
        !grade &&
        !isTransfer &&
        ((hasCodes && !isTranscript) || OPEN_SLOT.test(title?.toLowerCase() ?? "")),
      doubts: [...new Set(doubts)],
      printed: excerptOf(row.tokens),
    };
  });
}
