import { LIMITS } from "../limits";
import { UNUSED } from "../storedFields";
import { readTypedNumber } from "../validation/typedNumber";
import type { Fields } from "./checkPlan";
import type { Field, FieldFlaw } from "./format";

export interface FieldMend {
  /** How the student answers. A field without one is the app's own, and takes its stand-in. */
  asks?: "text" | "number" | "choice";
  standIn: unknown;
}

const text = (standIn: string | null): FieldMend => ({ asks: "text", standIn });
const number = (standIn: number | null): FieldMend => ({ asks: "number", standIn });
const choice = (standIn: unknown): FieldMend => ({ asks: "choice", standIn });

/** How each field is mended once it is damaged. */
export const MENDS: Record<Field, FieldMend> = {
  id: { standIn: "?" },
  createdAt: { standIn: 0 },
  updatedAt: { standIn: 0 },
  sortIndex: { standIn: 0 },
  alsoGroupIds: { standIn: UNUSED.alsoGroupIds },
  hideTaken: { standIn: false },
  scaleVersion: { standIn: 1 },
  lastBackupAt: { standIn: null },

  name: text("?"),
  title: text("?"),
  letter: text("?"),
  label: text(null),
  code: text(null),
  notes: text(null),

  creditHours: number(0),
  points: number(0),
  year: number(LIMITS.firstYear),
  requiredHours: number(null),
  degreeHours: number(null),
  goalGpa: number(null),

  term: choice("other"),
  status: choice("planned"),
  grade: choice(null),
  groupId: choice(null),
  semesterId: choice(null),
  excludeFromGpa: choice(false),
  isTransfer: choice(false),
  isReplaced: choice(false),
  isMenu: choice(false),
  gpaDecimals: choice(UNUSED.gpaDecimals),
  gpaRounding: choice(UNUSED.gpaRounding),
};

/** What is left of a damaged text, for the student to start from. */
export const readableText = ({ found }: { found: unknown }) =>
  typeof found === "string" ? found.replaceAll("\0", "") : "";

/** A value, and the fields that can't stay as they are beside it. */
const withFollowers = (field: Field, value: unknown): Fields => ({
  [field]: value,
  ...(field === "status" && value !== "completed" && { grade: null, isReplaced: false }),
  ...(field === "requiredHours" && value === null && { isMenu: false }),
});

export const answered = (field: Field, answer: unknown) =>
  withFollowers(field, MENDS[field].asks === "number" ? readTypedNumber(String(answer)) : answer);

/** `serial` is new at each try, for a value that must differ from every other record's. */
export function standIn({ cause, field }: FieldFlaw, record: Fields, serial: number): Fields {
  if (field === "status" && record.grade) return { status: "completed" };
  if (cause === "repeatedLetter") return { letter: `?${serial % LIMITS.scale}` };
  if (cause === "repeatedId" || cause === "repeatedSemester") return { [field]: `?${serial}` };
  return withFollowers(field, MENDS[field].standIn);
}
