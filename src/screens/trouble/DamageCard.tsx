import { View } from "react-native";
import { Card } from "../../components/cards/Card";
import { Picker } from "../../components/fields/Picker";
import { TextField } from "../../components/fields/TextField";
import { AppText } from "../../components/text/AppText";
import type { Damage } from "../../domain/backup/mendPlan";
import { gradeTable } from "../../domain/grades";
import { STATUSES, TERMS, type Plan } from "../../domain/records";
import { damagedRecord, damageInWords } from "../../features/backup/damageWords";
import { gradeOption } from "../../features/forms/gradeOption";
import { groupName, semesterName } from "../../features/wording/wording";
import { t } from "../../translations";

const named = <const T,>(values: readonly T[], nameOf: (value: T) => string) =>
  values.map((value) => ({ value, label: nameOf(value) }));

const byId = <T extends { id: string }>(
  records: readonly T[],
  nameOf: (record: T | null) => string,
) => [...records, null].map((record) => ({ value: record?.id ?? null, label: nameOf(record) }));

function choicesFor({ field }: Damage, plan: Plan): { value: unknown; label: string }[] {
  switch (field) {
    case "grade":
      return [
        ...Array.from(gradeTable(plan.scale).values(), gradeOption),
        { value: null, label: t("grade.none") },
      ];
    case "status":
      return named(STATUSES, (status) => t(`status.${status}`));
    case "term":
      return named(TERMS, (term) => t(`term.${term}`));
    case "groupId":
      return byId(plan.groups, groupName);
    case "semesterId":
      return byId(plan.semesters, semesterName);
    case "gpaDecimals":
      return named([2, 3], String);
    case "gpaRounding":
      return named(["round", "cut"], (rounding) => t(`mend.${rounding}`));
    default:
      return named([true, false], (on) => t(on ? "mend.yes" : "mend.no"));
  }
}

function errorOf({ open }: Damage): string | undefined {
  if (open === "unanswered") return t("mend.unanswered");
  if (open === "repeatedLetter" || open === "repeatedSemester") return t(`refusal.${open}`);
  return open && t(`rule.${open}`);
}

interface Props {
  damage: Damage;
  /** As far as it is mended. */
  plan: Plan;
  showsError: boolean;
  onAnswer: (answer: unknown) => void;
}

export function DamageCard({ damage, plan, showsError, onAnswer }: Props) {
  const { asks, field, answer } = damage;
  const words = {
    label: t(`mend.field.${field}`),
    error: showsError ? errorOf(damage) : undefined,
  };

  return (
    <Card testID="damage" className="gap-3 p-gutter">
      <View>
        <AppText variant="strong" level={3}>
          {damagedRecord(damage)}
        </AppText>
        <AppText color="muted">
          {asks ? damageInWords(damage) : t("mend.byItself", { damage: damageInWords(damage) })}
        </AppText>
      </View>
      {asks === "choice" && (
        <Picker
          {...words}
          options={[
            ...(answer === undefined ? [{ value: answer, label: t("mend.choose") }] : []),
            ...choicesFor(damage, plan),
          ]}
          value={answer}
          onChange={onAnswer}
        />
      )}
      {(asks === "text" || asks === "number") && (
        <TextField
          {...words}
          inputMode={asks === "number" ? "decimal" : "text"}
          enterKeyHint="done"
          multiline={field === "notes"}
          value={String(answer)}
          onChangeText={onAnswer}
        />
      )}
    </Card>
  );
}
