import * as z from "zod/mini";
import { isReservedLetter, tidyLetter } from "../grades";
import { LIMITS } from "../limits";
import { STATUSES, TERMS, type GroupDraft } from "../records";
import { UNUSED } from "../storedFields";

/** The rule that a value broke. The translations hold a sentence for each. */
export type BrokenRule =
  | `${"name" | "title" | "letter"}Missing`
  | `${"id" | "name" | "label" | "code" | "title" | "notes" | "letter"}Length`
  | "creditHours"
  | "requiredHours"
  | "menuHours"
  | "degreeHours"
  | "goalGpa"
  | "points"
  | "year"
  | "letterReserved"
  | "unstorable";

const rule = (broken: BrokenRule) => ({ error: broken });

// iOS cuts text at a NUL, and half of a surrogate pair has no UTF-8 form.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

/** Counts code points, so that an emoji is one character and not two. */
const fits = (text: string, most: number) =>
  text.length <= most || (text.length <= 2 * most && [...text].length <= most);

const within = (limit: Extract<BrokenRule, `${string}Length`>) => [
  z.refine<string>((text) => fits(text, LIMITS[limit]), rule(limit)),
  z.refine<string>((text) => !UNSTORABLE.test(text), rule("unstorable")),
];

const requiredText = (field: "name" | "title" | "letter") =>
  z.string().check(z.trim(), z.minLength(1, rule(`${field}Missing`)), ...within(`${field}Length`));

/** Missing, null and empty text all mean "none". */
export const orNull = <T>(schema: z.ZodMiniType<T, T>) =>
  z.pipe(
    z.nullish(schema),
    z.transform((value): T | null => (value === undefined || value === "" ? null : value)),
  );

const orElse = <T>(schema: z.ZodMiniType<T, T>, unused: NoInfer<T>) =>
  z.pipe(
    z.nullish(schema),
    z.transform((value): T => value ?? unused),
  );

const optionalText = (field: "label" | "code" | "notes") =>
  orNull(z.string().check(z.trim(), ...within(`${field}Length`)));

const amount = (field: BrokenRule & keyof typeof LIMITS, partsOfOne: number, least = 0) =>
  z
    .number(rule(field))
    .check(
      z.refine(
        (value) =>
          value >= least &&
          value <= LIMITS[field] &&
          Math.round(value * partsOfOne) / partsOfOne === value,
        rule(field),
      ),
    );

/** " In Progress" is in_progress. */
const asKeyword = (typed: string) => typed.trim().toLowerCase().replace(/[ -]/, "_");

const oneOf = <const T extends readonly string[]>(words: T) =>
  z.pipe(z.string().check(z.overwrite(asKeyword)), z.enum(words));

export const id = z.string().check(z.minLength(1), ...within("idLength"));

// Forms and restore both build on these, so the app can't store what it would refuse to restore.

export const groupFields = {
  name: requiredText("name"),
  requiredHours: orNull(amount("requiredHours", 2)),
  isMenu: orElse(z.boolean(), UNUSED.isMenu),
};

export const menuHasHours = z.refine<GroupDraft>(
  ({ isMenu, requiredHours }) => !isMenu || !!requiredHours,
  { ...rule("menuHours"), path: ["requiredHours"] },
);

export const semesterFields = {
  term: oneOf(TERMS),
  year: z
    .int(rule("year"))
    .check(z.gte(LIMITS.firstYear, rule("year")), z.lte(LIMITS.lastYear, rule("year"))),
  label: optionalText("label"),
};

export const courseFields = {
  title: requiredText("title"),
  code: optionalText("code"),
  creditHours: amount("creditHours", 2),
  groupId: orNull(z.string()),
  alsoGroupIds: orElse(z.readonly(z.array(z.string())), UNUSED.alsoGroupIds),
  semesterId: orNull(z.string()),
  status: oneOf(STATUSES),
  grade: orNull(z.string().check(z.trim())),
  excludeFromGpa: z.boolean(),
  isTransfer: z.boolean(),
  isReplaced: orElse(z.boolean(), UNUSED.isReplaced),
  notes: optionalText("notes"),
};

export const scaleEntryFields = {
  letter: requiredText("letter").check(
    z.overwrite(tidyLetter),
    z.refine((letter) => !isReservedLetter(letter), rule("letterReserved")),
  ),
  points: amount("points", 1000),
};

export const preferenceFields = {
  degreeHours: orNull(amount("degreeHours", 2, LIMITS.leastDegreeHours)),
  gpaDecimals: orElse(z.literal([2, 3]), UNUSED.gpaDecimals),
  gpaRounding: orElse(z.literal(["round", "cut"]), UNUSED.gpaRounding),
  goalGpa: orNull(amount("goalGpa", 1000, LIMITS.leastGoalGpa)),
};
