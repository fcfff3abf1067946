import { BACKUP_FORMAT } from "../../backup/format";
import { LIMITS } from "../../limits";
import { TERMS } from "../../records";
import { checkKind, checkSize } from "./bytes";
import { UnreadableListError, type CourseList, type ListedCourse } from "./listedCourses";

const HEADING = /^(?:Term: )?(winter|spring|summer|fall)\D{1,10}(\d{4})$/i;
const ROW =
  /^([A-Z&_]{2,7}[ *-]?\d[\w-]{2,4}) (.+?) (\d+(?:\.\d+)?)(?: [\d.]+)?(?: ([A-Z]{1,2}[+-]?))?(?: [\d.]+)?$/;

/** Reads the courses in a text, given the student's own letters. Throws UnreadableListError. */
export function readList(text: string, _letters: readonly string[] = []): CourseList {
  if (text.trim() === "") throw new UnreadableListError("empty");
  if (text.includes(`"${BACKUP_FORMAT}"`)) throw new UnreadableListError("backup");
  checkKind(text.slice(0, 16));
  checkSize(text.length);
  const courses: ListedCourse[] = [];
  let heading: RegExpExecArray | null = null;
  for (const printed of text.split("\n").map((line) => line.trim())) {
    heading = HEADING.exec(printed) ?? heading;
    const [, code, title = null, hours, grade = null] = ROW.exec(printed) ?? [];
    if (!code) continue;
    courses.push({
      ...{ code, title, hours: Number(hours), grade, printed, ordinal: null, label: null },
      term: TERMS.find((term) => term === heading?.[1]?.toLowerCase()) ?? null,
      year: heading && Number(heading[2]),
      status: grade ? "completed" : heading ? "in_progress" : "planned",
      ...{ groups: [], points: null, doubts: [] },
      ...{ isTransfer: false, isExcluded: false, isRepeat: false, isOpenSlot: false },
    });
  }
  if (courses.length === 0) throw new UnreadableListError("noCourses");
  if (courses.length > LIMITS.courses) throw new UnreadableListError("tooManyCourses");
  return { courses, groups: [], degreeHours: null, printedGpa: null, letterPoints: [], unread: [] };
}
