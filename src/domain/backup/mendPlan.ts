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
  /** "lost" is a group or semester that courses refer to and the plan lacks. */
  cause: FieldFlaw["cause"] | "lost";
  /** Names its answer. */
  key: string;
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
      const answer = key in answers ? answers[key] : untouched;
      if (!known && answer !== undefined) return answered(flaw.field, answer);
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
        cause: "lost",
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

/** Checks a stored plan by the backup's rules, and puts the student's answers where it fails them. */
export function mendPlan(stored: UncheckedPlan, answers: Answers = {}): Mended {
  const scale = withoutRepeats(stored.scale);
  const first = mendRecords({ ...stored, scale }, answers);
  const regained = lostLetters(first.damage)
    .slice(0, LIMITS.scale - scale.length)
    .map((letter) => ({ id: `letter ${letter}`, letter, points: null, sortIndex: scale.length }));
  return mendReferences(
    regained.length > 0
      ? mendRecords({ ...stored, scale: [...scale, ...regained] }, answers)
      : first,
    answers,
  );
}
