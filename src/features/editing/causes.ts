import { InvalidBackupError, type Flaw, type RecordPlace } from "../../domain/backup/format";
import { excerpt } from "../../domain/backup/places";
import type { Refusal } from "../../domain/edits/edit";
import { LIMITS } from "../../domain/limits";
import type { TableName } from "../../domain/records";
import { StorageError } from "../../interfaces/repository";
import { OvertakenError, ReadBackError, RefusedError } from "../../provider/errors";
import { t } from "../../translations";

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
    case "badValue": {
      const rule = t(`flaw.field.${flaw.field}`);
      return flaw.record
        ? t("flaw.inRecord", { record: recordName(flaw.record), rule })
        : t("flaw.inFile", { rule });
    }
    default:
      return t(`flaw.${flaw.cause}`, {
        record: "record" in flaw && flaw.record ? recordName(flaw.record) : "",
        found: "found" in flaw ? excerpt(String(flaw.found)) : "",
      });
  }
}

/** How Android and iOS say that a file didn't fit. */
const NO_SPACE = /ENOSPC|No space left|enough space|volume .* is out of space/i;

/** Why something failed, in a student's words. */
export function causeOf(error: unknown): string {
  if (error instanceof RefusedError) return refusalCause(error.refusal);
  if (error instanceof InvalidBackupError) return flawCause(error.flaw);
  if (error instanceof OvertakenError) return t("failure.overtaken");
  if (error instanceof ReadBackError) return t("failure.readBack");
  if (error instanceof StorageError && error.fault !== "unknown")
    return t(`failure.${error.fault}`);
  const message = error instanceof Error ? error.message : String(error);
  if (NO_SPACE.test(message)) return t("failure.full");
  return t("failure.other", { message: message.replace(/\.?$/, ".") });
}
