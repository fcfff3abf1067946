import { LIMITS } from "../../domain/limits";

const shorten = (most: number) => `Shorten it to ${most} characters or fewer.`;

export const rules = {
  /** Under a form's field. */
  rule: {
    nameMissing: "Give the group a name.",
    titleMissing: "Give the course a title.",
    letterMissing: "Enter a letter, like A+ or AB.",
    idLength: shorten(LIMITS.idLength),
    nameLength: shorten(LIMITS.nameLength),
    labelLength: shorten(LIMITS.labelLength),
    codeLength: shorten(LIMITS.codeLength),
    titleLength: shorten(LIMITS.titleLength),
    notesLength: shorten(LIMITS.notesLength),
    letterLength: shorten(LIMITS.letterLength),
    creditHours: `Enter 0 to ${LIMITS.creditHours} hours, in steps of 0.5.`,
    requiredHours: `Enter 0 to ${LIMITS.requiredHours} hours, in steps of 0.5, or leave it empty.`,
    menuHours: "Enter how many hours to choose from these.",
    degreeHours: `Enter ${LIMITS.leastDegreeHours} to ${LIMITS.degreeHours} hours, in steps of 0.5, or leave it empty.`,
    goalGpa: `Enter a goal from ${LIMITS.leastGoalGpa} to ${LIMITS.goalGpa}, with up to three decimals.`,
    points: `Enter 0 to ${LIMITS.points} points, with up to three decimals.`,
    year: `Enter a year from ${LIMITS.firstYear} to ${LIMITS.lastYear}.`,
    letterReserved: "P and W mean Pass and Withdrawn. Choose another letter.",
    unstorable: "This holds an invisible character that can't be saved. Type it again by hand.",
  },
  refusal: {
    full: "A plan holds at most {{most}}. Delete one to make room.",
    gone: "Something that this needs is no longer in your plan.",
    repeatedSemester: "You already have this semester. Give this one a different label.",
    repeatedLetter: "The scale already has this letter. Choose another.",
    lastLetter: "The scale needs at least one letter. Add another first.",
    undoExpired: "Your plan has changed since, so that can't be undone.",
    lettersInUse_one: "1 course is graded {{letters}}. Regrade it first.",
    lettersInUse_other: "{{count}} courses are graded {{letters}}. Regrade them first.",
    or: " or ",
  },
} as const;
