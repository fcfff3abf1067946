import type { Damage } from "../../domain/backup/mendPlan";
import { excerpt } from "../../domain/backup/places";
import { t } from "../../translations";

export function damagedRecord({ record, field, count }: Damage): string {
  if (!record) return t("mend.preferences");
  if (field === "letter" && record.points !== undefined)
    return t("mend.worth", { count: record.points });
  const kind = t(`flaw.kind.${record.table}`);
  const { name = t("flaw.record", { kind, number: record.index + 1 }) } = record;
  if (count > 1) return t("mend.andMore", { name, count: count - 1 });
  if (record.table === "semesters") return name.charAt(0).toUpperCase() + name.slice(1);
  return record.table === "scale" && record.name ? t("mend.letter", { name }) : name;
}

export function damageInWords({ cause, field, found, count }: Damage): string {
  switch (cause) {
    case "unknownGrade":
      return t("mend.unknownGrade", { grade: excerpt(String(found)) });
    case "badValue":
    case "repeatedLetter":
      return t("mend.badValue", { field: t(`mend.field.${field}`) });
    default:
      return t(`mend.${cause}`, { count });
  }
}
