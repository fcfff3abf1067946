import type { Plan, TableName } from "../records";
import type { StoredRecords } from "../storedFields";
import type { BrokenRule } from "../validation/fields";

export const BACKUP_FORMAT = "degree-plan-backup";
export const BACKUP_VERSION = 1;

export interface Backup {
  exportedAt: number;
  plan: Plan;
}

/** Where a record stands in the file, and what it is called if it says. */
export interface RecordPlace {
  table: TableName;
  index: number;
  name?: string;
  /** A letter's worth, which tells it apart where the letter itself can't. */
  points?: number;
}

type FieldOf<Records> = Records extends unknown ? keyof Records : never;

/** Every field that is read. `sortKey` is worked out again. */
export type Field = Exclude<FieldOf<StoredRecords[keyof StoredRecords]>, "sortKey">;

/** A rule that one field breaks. Without a record, the field is a preference. */
export interface FieldFlaw {
  cause:
    | "badValue"
    | "menuHours"
    | "unknownGrade"
    | `${"grade" | "replaced"}TooEarly`
    | `repeated${"Id" | "Letter" | "Semester"}`;
  field: Field;
  found: unknown;
  /** For text or a number of the right type: which of its limits it breaks. */
  rule?: BrokenRule;
  record?: RecordPlace;
}

export type Flaw =
  | FieldFlaw
  | { cause: "tooLarge" | "notUtf8" | "empty" | "notJson" | "brokenJson" | "cutShort" | "tooDeep" }
  | { cause: "pdf" | "workbook" | "picture" | "courseList" | "otherFormat" }
  | { cause: "newerVersion" | "badVersion" | "badDate" | "noLetters" | "noPreferences" }
  | { cause: "missingList" | "tooMany"; table: TableName }
  | { cause: "notARecord"; record: RecordPlace };

export class InvalidBackupError extends Error {
  readonly flaw: Flaw;

  constructor(flaw: Flaw) {
    super(`Invalid backup: ${flaw.cause}`);
    this.flaw = flaw;
  }
}

export function refuse(flaw: Flaw): never {
  throw new InvalidBackupError(flaw);
}
