import { useEffect, useState } from "react";
import { SideBySide } from "../../components/layout/SideBySide";
import { saveCourse } from "../../domain/edits/courses";
import { LIMITS } from "../../domain/limits";
import type { CourseDraft } from "../../domain/records";
import { courseForm } from "../../domain/validation/forms";
import { usePlanStore } from "../../provider/usePlan";
import { t } from "../../translations";
import type { ScreenProps } from "../navigation";
import { askToDeleteCourse } from "../../features/editing/deleting";
import { FormScreen } from "../../features/forms/FormScreen";
import { FormText } from "../../features/forms/FormText";
import { useRecordForm } from "../../features/forms/useRecordForm";
import { useStoredRecord } from "../../features/forms/useStoredRecord";
import { askAboutRetake } from "./askAboutRetake";
import { CourseForecast } from "./CourseForecast";
import { CourseSwitches } from "./CourseSwitches";
import { CLEARED, NEW_COURSE, toValues } from "./courseValues";
import { PlacePickers } from "./PlacePickers";
import { ResultPickers } from "./ResultPickers";

const HOURS = {
  least: 0,
  most: LIMITS.creditHours,
  step: 0.5,
  start: NEW_COURSE.creditHours,
  down: t("course.fewerHours"),
  up: t("course.moreHours"),
};

export function CourseEditScreen({ route }: ScreenProps<"CourseEdit">) {
  const { id, groupId = null, semesterId = null } = route.params;
  const store = usePlanStore();
  const stored = useStoredRecord("courses", id);
  // Not live: while a saved form slides away, its course would be counted twice.
  const [overall, setOverall] = useState(() => store.getState().statistics.gpa);
  const { form, fields, guard, submit, save, finish } = useRecordForm({
    schema: courseForm,
    initial: toValues(stored ?? { ...NEW_COURSE, groupId, semesterId }),
  });

  // Semester Edit hands back the semester that it made for this course.
  useEffect(() => {
    if (semesterId) form.setValue("semesterId", semesterId, { shouldDirty: true });
  }, [form, semesterId]);

  async function saveDraft(draft: CourseDraft): Promise<boolean> {
    const counted = await askAboutRetake(store.getState().plan, draft, stored?.id);
    return !!counted && save(saveCourse(draft, stored?.id, counted === "once"), draft.title);
  }

  const onSave = submit(async (draft) => {
    if (await saveDraft(draft)) finish();
  });

  const onSaveAndAdd = submit(async (draft) => {
    if (!(await saveDraft(draft))) return;
    setOverall(store.getState().statistics.gpa);
    form.reset(toValues({ ...draft, ...CLEARED }), { keepFieldsRef: true });
    fields.inputs.get("title")?.focus();
  });

  return (
    <FormScreen
      title={t(stored ? "course.editTitle" : "course.newTitle")}
      forecast={<CourseForecast form={form} stored={stored} overall={overall} />}
      guard={guard}
      onSave={onSave}
      onSaveAndAdd={onSaveAndAdd}
      onDelete={stored && (async () => (await askToDeleteCourse(store, stored)) && finish())}
    >
      <FormText
        of={fields}
        name="title"
        label={t("course.title")}
        autoFocus={!stored}
        autoCapitalize="words"
        next="code"
      />
      <SideBySide>
        <FormText
          of={fields}
          name="code"
          label={t("course.code")}
          autoCapitalize="characters"
          autoCorrect={false}
          next="creditHours"
        />
        <FormText
          of={fields}
          name="creditHours"
          label={t("course.hours")}
          enterKeyHint="done"
          stepping={HOURS}
        />
      </SideBySide>
      <PlacePickers form={form} />
      <ResultPickers form={form} />
      <CourseSwitches form={form} />
      <FormText of={fields} name="notes" label={t("course.notes")} multiline />
    </FormScreen>
  );
}
