import { useEffect, useState } from "react";
import { Button } from "../../components/buttons/Button";
import { saveCourse } from "../../domain/edits/courses";
import { courseAfter, NEW_COURSE } from "../../domain/newCourse";
import type { CourseDraft } from "../../domain/records";
import { courseForm } from "../../domain/validation/forms";
import { askToDeleteCourse } from "../../features/editing/deleting";
import { CourseTexts } from "../../features/forms/CourseTexts";
import { FormScreen } from "../../features/forms/FormScreen";
import { FormText } from "../../features/forms/FormText";
import { useChoice } from "../../features/forms/useChoice";
import { useRecordForm } from "../../features/forms/useRecordForm";
import { useStoredRecord } from "../../features/forms/useStoredRecord";
import { usePlanStore } from "../../provider/usePlan";
import { t } from "../../translations";
import type { ScreenProps } from "../navigation";
import { askHowToSave } from "./askHowToSave";
import { CourseForecast } from "./CourseForecast";
import { CourseSwitches } from "./CourseSwitches";
import { toValues } from "./courseValues";
import { OtherGroups } from "./OtherGroups";
import { PlacePickers } from "./PlacePickers";
import { ResultPickers } from "./ResultPickers";
import { usePlannedRetake } from "./usePlannedRetake";

export function CourseEditScreen({ route, navigation }: ScreenProps<"CourseEdit">) {
  const { id, retakeOf, groupId = null, semesterId = null } = route.params;
  const store = usePlanStore();
  const stored = useStoredRecord("courses", id);
  const retake = usePlannedRetake(retakeOf);
  // Not live: while a saved form slides away, its course would be counted twice.
  const [base, setBase] = useState(store.getState);
  const { form, fields, submit, save, finish } = useRecordForm({
    schema: courseForm,
    initial: toValues(stored ?? retake?.draft ?? { ...NEW_COURSE, groupId, semesterId }),
  });
  const isCompleted = useChoice(form, "status").value === "completed";

  // Semester Edit hands back the semester that it made for this course.
  const { setValue } = form;
  useEffect(() => {
    if (semesterId) setValue("semesterId", semesterId, { shouldDirty: true });
  }, [setValue, semesterId]);

  async function saveDraft(draft: CourseDraft): Promise<boolean> {
    if (retake) return save(retake.editFor(draft), draft.title);
    if (id) return save(saveCourse(draft, id), draft.title);
    const offeredHours = Number(form.formState.defaultValues?.creditHours);
    const saving = await askHowToSave(store.getState().plan, draft, offeredHours);
    return !!saving && save(saving.edit, draft.title, saving.answers);
  }

  const onSave = submit(async (draft) => {
    if (await saveDraft(draft)) finish();
  });

  // The form clears before the write, so that the next course can be typed during a slow one.
  const onSaveAndAdd = submit(async (draft) => {
    const [typed, saved] = [form.getValues(), saveDraft(draft)];
    form.reset(toValues(courseAfter(draft)), { keepFieldsRef: true });
    fields.inputs.get("title")?.focus();
    if (await saved) setBase(store.getState());
    else form.reset(typed, { keepFieldsRef: true, keepDefaultValues: true });
  });

  const onPlanRetake = submit(async (draft) => {
    if (form.formState.isDirty && !(await saveDraft(draft))) return;
    finish(() => navigation.replace("CourseEdit", { retakeOf: id }));
  });

  return (
    <FormScreen
      title={t(stored ? "course.editTitle" : retake ? "retake.plan" : "course.newTitle")}
      forecast={<CourseForecast form={form} stored={stored} base={base} />}
      onSave={onSave}
      onSaveAndAdd={retake ? undefined : onSaveAndAdd}
      onDelete={stored && (async () => (await askToDeleteCourse(store, stored)) && finish())}
    >
      <CourseTexts of={fields} autoFocus={!stored && !retake} />
      <PlacePickers form={form} proposed={retake?.proposedSemester} />
      <OtherGroups form={form} />
      <ResultPickers form={form} />
      <CourseSwitches form={form} />
      <FormText of={fields} name="notes" label={t("course.notes")} multiline />
      {stored && isCompleted && (
        <Button look="second" icon="restart" label={t("retake.plan")} onPress={onPlanRetake} />
      )}
    </FormScreen>
  );
}
