import { InvalidBackupError, type Flaw, type RecordPlace } from "../../domain/backup/format";
import type { Refusal } from "../../domain/edits/edit";
import { LIMITS } from "../../domain/limits";
import type { TableName } from "../../domain/records";
import { StorageError } from "../../interfaces/repository";
import { ReadBackError, RefusedError } from "../../provider/errors";
import { t } from "../../translations";
import type { en } from "../../translations/en";

const mostOf = (table: TableName) => t(`count.${table}`, { count: LIMITS[table] });

function refusalCause(refusal: Refusal): string {
  switch (refusal.refused) {
    case "full":
      return t("refusal.full", { most: mostOf(refusal.table) });
    case "lettersInUse":
      return t("refusal.lettersInUse", {
        count: refusal.courses.length,
        letters: refusal.letters.join(t("refusal.or")),
      });
    default:
      return t(`refusal.${refusal.refused}`);
  }
}

function recordName({ table, index, name }: RecordPlace): string {
  const place = { kind: t(`flaw.kind.${table}`), number: index + 1 };
  return name ? t("flaw.namedRecord", { ...place, name }) : t("flaw.record", place);
}

function flawCause(flaw: Flaw): string {
  switch (flaw.cause) {
    case "missingList":
      return t("flaw.missingList", { list: t(`flaw.list.${flaw.table}`) });
    case "tooMany":
      return t("flaw.tooMany", { most: mostOf(flaw.table) });
    case "unknownGrade":
      return t("flaw.unknownGrade", { record: recordName(flaw.record), grade: flaw.grade });
    case "badValue": {
      const rule = t(`flaw.field.${flaw.field as keyof typeof en.flaw.field}`);
      return flaw.record
        ? t("flaw.inRecord", { record: recordName(flaw.record), rule })
        : t("flaw.inFile", { rule });
    }
    default:
      return "record" in flaw
        ? t(`flaw.${flaw.cause}`, { record: recordName(flaw.record) })
        : t(`flaw.${flaw.cause}`);
  }
}

/** Why something failed, in a student's words. */
export function causeOf(error: unknown): string {
  if (error instanceof RefusedError) return refusalCause(error.refusal);
  if (error instanceof InvalidBackupError) return flawCause(error.flaw);
  if (error instanceof ReadBackError) return t("failure.readBack");
  if (error instanceof StorageError && error.fault !== "unknown")
    return t(`failure.${error.fault}`);
  const message = error instanceof Error ? error.message : String(error);
  return t("failure.other", { message: message.replace(/\.?$/, ".") });
}
