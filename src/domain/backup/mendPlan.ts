import { letterKey } from "../grades";
import { LIMITS } from "../limits";
import { groupsOf, inGroups } from "../membership";
import type { Plan } from "../records";
import { scaleEntryFields, type BrokenRule } from "../validation/fields";
import { checkPlan, idsOf, linkPlan, type Fields, type UncheckedPlan } from "./checkPlan";
import type { FieldFlaw } from "./format";
import { placeOf } from "./places";
import { answered, MENDS, readableText, standIn, type FieldMend } from "./mends";

export interface Damage extends Omit<FieldFlaw, "cause">, Pick<FieldMend, "asks"> {
  /** What is lost is what courses refer to and the plan lacks. */
  cause: FieldFlaw["cause"] | `lost${"Group" | "Semester" | "Letter"}`;
  /** Names its answer. */
  key: string;
  /** The student's, or else what its field starts with. */
  answer?: unknown;
  /** How many records the answer mends. */
  count: number;
  /** Why it isn't mended yet: it has no answer, or the answer breaks this rule. */
  open?: "unanswered" | BrokenRule | "repeatedLetter" | "repeatedSemester";
}

/** What the student typed or chose, by the damage's key. */
export type Answers = Readonly<Record<string, unknown>>;

export interface Mended {
  /** Always valid: a stand-in takes the place of each value that is still open. */
  plan: Plan;
  damage: Damage[];
}

function mendRecords(unchecked: UncheckedPlan, answers: Answers): Mended {
  const seen = new Map<string, Damage>();
  let standIns = 0;

  const plan = checkPlan(unchecked, (flaw, record) => {
    const key = [flaw.record?.table, flaw.record?.index, flaw.field].join();
    const known = seen.get(key);
    const asks = flaw.cause === "replacedTooEarly" ? undefined : MENDS[flaw.field].asks;
    const damage = known ?? { ...flaw, key, asks, count: 1 };
    seen.set(key, damage);
    if (asks) {
      const untouched = { text: readableText(flaw), number: "", choice: undefined }[asks];
      damage.answer = key in answers ? answers[key] : untouched;
      if (!known && damage.answer !== undefined) return answered(flaw.field, damage.answer);
      const repeated = flaw.field === "letter" ? "repeatedLetter" : "repeatedSemester";
      damage.open ??= known && asks !== "choice" ? (flaw.rule ?? repeated) : "unanswered";
    }
    return standIn(flaw, record, ++standIns);
  });
  return { plan, damage: [...seen.values()] };
}

/** Courses that refer to the same missing record share one answer. */
function mendReferences({ plan, damage }: Mended, answers: Answers): Mended {
  const ids = { groupId: idsOf(plan.groups), semesterId: idsOf(plan.semesters) };
  const lost = new Map<string, Damage>();

  const courses = plan.courses.map((course, index) => {
    function refer(field: keyof typeof ids, id: string | null) {
      if (id === null || ids[field].has(id)) return id;
      const key = [field, id].join();
      const known: Damage = lost.get(key) ?? {
        cause: field === "groupId" ? "lostGroup" : "lostSemester",
        answer: answers[key],
        asks: "choice",
        field,
        found: id,
        key,
        count: 0,
        record: placeOf("courses", index, course),
        open: key in answers ? undefined : "unanswered",
      };
      lost.set(key, { ...known, count: known.count + 1 });
      return (answers[key] ?? null) as string | null;
    }
    return {
      ...course,
      ...inGroups(groupsOf(course).map((id) => refer("groupId", id))),
      semesterId: refer("semesterId", course.semesterId),
    };
  });
  return { plan: linkPlan({ ...plan, courses }), damage: [...damage, ...lost.values()] };
}

/** Either holder of a repeated letter may be the damaged one, so both are asked about. */
function withoutRepeats(scale: readonly unknown[]): readonly unknown[] {
  const keys = scale.map((entry) => letterKey(String((entry as Fields | null)?.letter)));
  return scale.map((entry, at) =>
    keys.some((key, other) => other !== at && key === keys[at])
      ? { ...(entry as Fields), letter: null }
      : entry,
  );
}

/** Where this many courses share an unknown grade, it is the scale that lost the letter. */
const SHARED_BY = 3;

function lostLetters(damage: readonly Damage[]): string[] {
  const uses = new Map<string, number>();
  for (const { cause, found } of damage) {
    const letter = cause === "unknownGrade" && scaleEntryFields.letter.safeParse(found).data;
    if (letter) uses.set(letter, (uses.get(letter) ?? 0) + 1);
  }
  return [...uses].filter(([, count]) => count >= SHARED_BY).map(([letter]) => letter);
}

/** Mends the records, with the letters that courses have and the scale lost back on it. */
function mendWithLetters(stored: UncheckedPlan, answers: Answers): Mended {
  const first = mendRecords(stored, answers);
  const { length } = stored.scale;
  const lost = lostLetters(first.damage).slice(0, LIMITS.scale - length);
  if (lost.length === 0) return first;

  // One lost letter beside one damaged letter is that letter, until the student says otherwise.
  const [damaged, another] = first.damage.filter(({ field }) => field === "letter");
  if (damaged && !another && lost.length === 1 && !(damaged.key in answers)) {
    return mendRecords(stored, { ...answers, [damaged.key]: lost[0] });
  }
  const regained = lost.map((letter) => ({ id: `letter ${letter}`, letter, sortIndex: length }));
  const { plan, damage } = mendRecords(
    { ...stored, scale: [...stored.scale, ...regained] },
    answers,
  );
  const isRegained = ({ record }: Damage) => record?.table === "scale" && record.index >= length;
  return {
    plan,
    damage: damage.map((one) => (isRegained(one) ? { ...one, cause: "lostLetter" } : one)),
  };
}

/** Checks a stored plan by the backup's rules, and puts the student's answers where it fails them. */
export const mendPlan = (stored: UncheckedPlan, answers: Answers = {}): Mended =>
  mendReferences(
    mendWithLetters({ ...stored, scale: withoutRepeats(stored.scale) }, answers),
    answers,
  );
