import type { Plan, TableName } from "../records";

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
}

export type Flaw =
  | { cause: "tooLarge" | "notUtf8" | "empty" | "notJson" | "brokenJson" | "cutShort" | "tooDeep" }
  | { cause: "otherFormat" | "newerVersion" }
  | { cause: "missingList" | "tooMany"; table: TableName }
  | { cause: "badValue"; field: string; record?: RecordPlace }
  | { cause: "unknownGrade"; record: RecordPlace; grade: string }
  | { cause: "notARecord" | "gradeTooEarly" | "replacedTooEarly"; record: RecordPlace }
  | { cause: "repeatedId" | "repeatedLetter" | "repeatedSemester"; record: RecordPlace };

export class InvalidBackupError extends Error {
  readonly flaw: Flaw;

  constructor(flaw: Flaw) {
    super(`Invalid backup: ${flaw.cause}`);
    this.flaw = flaw;
  }
}
