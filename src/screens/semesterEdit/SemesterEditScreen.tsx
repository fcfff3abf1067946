import { useEffect } from "react";
import { useWatch } from "react-hook-form";
import { SideBySide } from "../../components/layout/SideBySide";
import { Picker } from "../../components/fields/Picker";
import { SemesterHeading } from "../../components/headings/SemesterHeading";
import { saveSemester } from "../../domain/edits/semesters";
import { TERMS } from "../../domain/records";
import { findSemester, proposeSemester } from "../../domain/semesters";
import { semesterForm } from "../../domain/validation/forms";
import { usePlan, usePlanStore } from "../../provider/usePlan";
import { t } from "../../translations";
import type { ScreenProps } from "../navigation";
import { askToDeleteSemester } from "../../features/editing/deleting";
import { FormScreen } from "../../features/forms/FormScreen";
import { FormText } from "../../features/forms/FormText";
import { Preview } from "../../features/forms/Preview";
import { yearStepping } from "../../features/forms/steppings";
import { useChoice } from "../../features/forms/useChoice";
import { useRecordForm } from "../../features/forms/useRecordForm";
import { useStoredRecord } from "../../features/forms/useStoredRecord";
import { semesterSummary } from "../../features/wording/summaries";
import { semesterName } from "../../features/wording/wording";

export function SemesterEditScreen({ route, navigation }: ScreenProps<"SemesterEdit">) {
  const store = usePlanStore();
  const stored = useStoredRecord("semesters", route.params.id);
  const figures = usePlan((state) => stored && state.statistics.semesters.get(stored.id));
  const semesters = () => store.getState().plan.semesters;
  const start = stored ?? proposeSemester(semesters(), new Date(store.services.now()));
  const { form, fields, submit, save, finish } = useRecordForm({
    schema: semesterForm,
    initial: { term: start.term, year: String(start.year), label: start.label ?? "" },
    fieldFor: { repeatedSemester: "label" },
  });
  const typed = useWatch({ control: form.control });
  const term = useChoice(form, "term");
  // The preview shows each part that is valid, and leaves out a year that isn't.
  const { shape } = semesterForm;
  const year = shape.year.safeParse(typed.year).data;
  const named = {
    term: shape.term.parse(term.value),
    year: year ?? start.year,
    label: shape.label.safeParse(typed.label).data ?? null,
  };

  // A clash with another semester shows under Label, but a new term or year mends it too.
  useEffect(() => form.clearErrors("label"), [form, typed.term, typed.year]);

  const onSave = submit(async (draft) => {
    if (!(await save(saveSemester(draft, stored?.id), semesterName(draft)))) return;
    if (stored) return finish();
    const semesterId = findSemester(semesters(), draft)?.id;
    finish(() =>
      route.params.forCourse
        ? navigation.popTo("CourseEdit", { semesterId }, { merge: true })
        : navigation.popTo("Tabs", { screen: "Semesters", params: { reveal: semesterId } }),
    );
  });

  return (
    <FormScreen
      title={t(stored ? "semester.editTitle" : "semester.newTitle")}
      onSave={onSave}
      onDelete={stored && (async () => (await askToDeleteSemester(store, stored)) && finish())}
    >
      <Preview label={t("semester.preview")}>
        <SemesterHeading
          {...semesterSummary(named, store.getState().plan.preferences, figures)}
          {...(year === undefined && { name: t(`term.${named.term}`) })}
        />
      </Preview>
      <SideBySide>
        <Picker
          label={t("semester.term")}
          options={TERMS.map((value) => ({ value, label: t(`term.${value}`) }))}
          {...term}
        />
        <FormText
          of={fields}
          name="year"
          label={t("semester.year")}
          stepping={yearStepping(start.year)}
          next="label"
        />
      </SideBySide>
      <FormText
        of={fields}
        name="label"
        label={t("semester.label")}
        hint={t("semester.labelHint")}
        onSubmitEditing={onSave}
      />
    </FormScreen>
  );
}
