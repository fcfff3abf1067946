import { gradeSpeller, letterKey } from "../grades";
import { newScale } from "../newPlan";
import { byPoints } from "../order";
import { DEFAULT_LETTERS, hasSameLetters, presetLetters, type SchoolChoice } from "../presets";
import {
  findById,
  type Course,
  type Plan,
  type ScaleEntry,
  type ScaleEntryDraft,
} from "../records";
import { visiblePart } from "../validation/visibleText";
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
    const stored = findById(plan.scale, id);
    const looks = ({ letter }: ScaleEntryDraft) => visiblePart(letterKey(letter));
    const hasTwin = plan.scale.some((entry) => entry !== stored && looks(entry) === looks(draft));
    if (hasTwin && stored?.letter !== draft.letter) return { refused: "repeatedLetter" };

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

/** For each letter that a new scale lacks, the grade that takes its courses. */
export type Regrades = ReadonlyMap<string, string>;

const replaceScale =
  (letters: readonly ScaleEntryDraft[], regrades?: Regrades): Edit =>
  (plan, { now, newId }) => {
    if (hasSameLetters(plan.scale, letters)) return plan;
    const scale = newScale(letters, newId);
    const spell = gradeSpeller(scale);
    return withScale(plan, scale, now, (letter) => spell(regrades?.get(letter) ?? letter));
  };

export const resetScale = (regrades?: Regrades) => replaceScale(DEFAULT_LETTERS, regrades);

export const matchSchool =
  ({ preset, aPlus, gpaDecimals, gpaRounding }: SchoolChoice, regrades?: Regrades): Edit =>
  (plan, context) =>
    replaceScale(preset ? presetLetters(preset, aPlus) : plan.scale, regrades)(
      withPreferences(plan, { gpaDecimals, gpaRounding }),
      context,
    );
