import { gradeSpeller, letterKey } from "../grades";
import { defaultScale } from "../newPlan";
import { byPoints } from "../order";
import {
  findById,
  type Course,
  type Plan,
  type ScaleEntry,
  type ScaleEntryDraft,
} from "../records";
import { withCourses } from "./courses";
import { checkRoom, GONE, revise, withSaved, type Edit, type Refusal } from "./edit";
import { nextSortIndex } from "./placement";
import { withPreferences } from "./preferences";

/** Moves the courses onto `scale`, or refuses where that would leave one without its letter. */
function withScale(
  plan: Plan,
  scale: ScaleEntry[],
  now: number,
  regrade = gradeSpeller(scale),
): Plan | Refusal {
  const newLetters = new Map(plan.scale.map(({ letter }) => [letter, regrade(letter)]));
  const regraded: Course[] = [];
  const stranded: Course[] = [];
  for (const course of plan.courses) {
    if (course.grade === null || !newLetters.has(course.grade)) continue;
    const grade = newLetters.get(course.grade);
    if (grade === undefined) stranded.push(course);
    else if (grade !== course.grade) regraded.push(revise(course, { grade }, now));
  }
  if (stranded.length > 0) {
    const used = new Set(stranded.map((course) => course.grade));
    const letters = [...newLetters.keys()].filter((letter) => used.has(letter));
    return { refused: "lettersInUse", letters, courses: stranded };
  }
  const scaleVersion = Math.min(plan.preferences.scaleVersion + 1, Number.MAX_SAFE_INTEGER);
  return withCourses(withPreferences({ ...plan, scale }, { scaleVersion }), regraded);
}

export const saveLetter =
  (draft: ScaleEntryDraft, id?: string): Edit =>
  (plan, { now, newId }) => {
    const refusal = checkRoom(plan, "scale", id);
    if (refusal) return refusal;
    const twin = plan.scale.find((entry) => letterKey(entry.letter) === letterKey(draft.letter));
    if (twin && twin.id !== id) return { refused: "repeatedLetter" };

    const stored = findById(plan.scale, id);
    if (stored?.letter === draft.letter && stored.points === draft.points) return plan;
    const entry = {
      ...(stored ?? { id: newId(), sortIndex: nextSortIndex(plan.scale) }),
      ...draft,
    };
    return withScale(plan, withSaved(plan.scale, [entry], byPoints), now, (letter) =>
      letter === stored?.letter ? entry.letter : letter,
    );
  };

export const deleteLetter =
  (id: string): Edit =>
  (plan, { now }) => {
    if (!findById(plan.scale, id)) return GONE;
    if (plan.scale.length === 1) return { refused: "lastLetter" };
    const scale = plan.scale.filter((entry) => entry.id !== id);
    return withScale(plan, scale, now);
  };

export const resetScale: Edit = (plan, { now, newId }) => withScale(plan, defaultScale(newId), now);
