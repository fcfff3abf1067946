import { useMemo } from "react";
import { useWatch } from "react-hook-form";
import * as z from "zod/mini";
import { setPreferences } from "../../domain/edits/preferences";
import { planAfter } from "../../domain/forecast";
import { toHours } from "../../domain/statistics/figures";
import { computeStatistics } from "../../domain/statistics/statistics";
import { preferenceFields } from "../../domain/validation/fields";
import { typed } from "../../domain/validation/forms";
import { FormScreen } from "../../features/forms/FormScreen";
import { FormText } from "../../features/forms/FormText";
import { useRecordForm } from "../../features/forms/useRecordForm";
import { hoursInWords } from "../../features/wording/wording";
import { usePlan } from "../../provider/usePlan";
import { t } from "../../translations";
import type { ScreenProps } from "../navigation";
import { HoursCard } from "./HoursCard";
import { LastTermRow } from "./LastTermRow";

const degreeForm = z.object({ degreeHours: typed(preferenceFields.degreeHours) });

export function DegreeScreen({ navigation }: ScreenProps<"Degree">) {
  const plan = usePlan((state) => state.plan);
  const stored = plan.preferences.degreeHours;
  const { form, fields, submit, save, finish } = useRecordForm({
    schema: degreeForm,
    initial: { degreeHours: String(stored ?? "") },
  });
  const text = useWatch({ control: form.control, name: "degreeHours" });
  const { data: degreeHours = stored } = degreeForm.shape.degreeHours.safeParse(text);
  const statistics = useMemo(
    () => computeStatistics(planAfter(plan, setPreferences({ degreeHours }))),
    [plan, degreeHours],
  );
  const { halfHours } = statistics.degree;

  const onSave = submit(async (draft) => {
    if (await save(setPreferences(draft), t("degree.savedName"))) finish();
  });

  return (
    <FormScreen title={t("degree.title")} onSave={onSave}>
      <HoursCard statistics={statistics} />
      <LastTermRow
        onOpen={(reveal) => navigation.popTo("Tabs", { screen: "Semesters", params: { reveal } })}
      />
      <FormText
        of={fields}
        name="degreeHours"
        label={t("degree.hours")}
        hint={
          degreeHours !== null && degreeHours < toHours(halfHours)
            ? t("degree.planIsMore", { hours: hoursInWords(halfHours) })
            : t("degree.hoursHint")
        }
        inputMode="decimal"
        onSubmitEditing={onSave}
      />
    </FormScreen>
  );
}
