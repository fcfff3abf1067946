import { StackActions } from "@react-navigation/native";
import { Card } from "../../components/cards/Card";
import { Picker } from "../../components/fields/Picker";
import { SwitchRow } from "../../components/fields/SwitchRow";
import { SideBySide } from "../../components/layout/SideBySide";
import { CardSlice } from "../../components/rows/CardSlice";
import { AppText } from "../../components/text/AppText";
import { gradeSpeller, gradeTable } from "../../domain/grades";
import { correctionForm } from "../../domain/import/corrections";
import { scaleWith } from "../../domain/import/review";
import { STATUSES, TERMS } from "../../domain/records";
import { CourseTexts } from "../../features/forms/CourseTexts";
import { FormScreen } from "../../features/forms/FormScreen";
import { FormText } from "../../features/forms/FormText";
import { gradeOption } from "../../features/forms/gradeOption";
import { Preview } from "../../features/forms/Preview";
import { yearStepping } from "../../features/forms/steppings";
import { useChoice } from "../../features/forms/useChoice";
import { useRecordForm } from "../../features/forms/useRecordForm";
import { usePlanStore } from "../../provider/usePlan";
import { t } from "../../translations";
import type { ScreenProps } from "../navigation";
import { yearlessName } from "./review/rowWords";

/** Corrects one row of the review. It saves nothing: the review takes the correction. */
export function ImportRowScreen({ route, navigation }: ScreenProps<"ImportRow">) {
  const { at, listed, school, corrections } = route.params;
  const store = usePlanStore();
  const scale = scaleWith(store.getState().plan, school);
  const thisYear = new Date(store.services.now()).getFullYear();
  const grades = gradeTable(scale);
  const mark = listed.grade && (gradeSpeller(scale)(listed.grade) ?? listed.grade);
  const { form, fields, submit, finish } = useRecordForm({
    schema: correctionForm,
    initial: {
      title: listed.title ?? listed.code ?? "",
      code: listed.code ?? "",
      creditHours: String(listed.hours ?? ""),
      term: listed.year === null ? null : listed.term,
      year: String(listed.year ?? ""),
      status: listed.status,
      grade: mark,
      isTransfer: listed.isTransfer,
      isExcluded: listed.isExcluded,
    },
  });
  const term = useChoice(form, "term");
  const status = useChoice(form, "status");
  const grade = useChoice(form, "grade");
  const transfer = useChoice(form, "isTransfer");
  const excluded = useChoice(form, "isExcluded");

  // One picker holds both: a status has no grade, and no grade is spelled like a status.
  const results = [
    ...(mark && !grades.has(mark) ? [{ value: mark, label: t("correction.mark", { mark }) }] : []),
    ...[...grades.values()].map(gradeOption),
    ...STATUSES.map((value) => ({ value, label: t(`correction.ungraded.${value}`) })),
  ];
  function chooseResult(result: string) {
    const ungraded = STATUSES.find((one) => one === result);
    status.onChange(ungraded ?? "completed");
    grade.onChange(ungraded ? null : result);
  }

  function turnTransfer(on: boolean) {
    transfer.onChange(on);
    excluded.onChange(on || (listed.isExcluded && !listed.isTransfer));
  }

  const onSave = submit(async (correction) => {
    const params = { corrections: { ...corrections, [at]: correction } };
    finish(() => navigation.dispatch(StackActions.popTo("ImportReview", params, { merge: true })));
  });

  return (
    <FormScreen title={t("correction.title")} onSave={onSave}>
      <Preview label={t("correction.printed")}>
        <AppText selectable>{listed.printed}</AppText>
        {listed.doubts.map((doubt) => (
          <AppText key={doubt} variant="label" color="accent" className="mt-1">
            {t(`review.need.${doubt}`)}
          </AppText>
        ))}
      </Preview>
      <CourseTexts of={fields} />
      <Picker
        label={t("course.grade")}
        options={results}
        value={grade.value ?? status.value}
        onChange={chooseResult}
      />
      <SideBySide>
        <Picker
          label={t("semester.term")}
          options={[
            ...TERMS.map((value) => ({ value, label: t(`term.${value}`) })),
            { value: null, label: yearlessName(listed) ?? t("review.noSemester") },
          ]}
          {...term}
        />
        <FormText
          of={fields}
          name="year"
          label={t("semester.year")}
          enterKeyHint="done"
          stepping={yearStepping(thisYear)}
        />
      </SideBySide>
      <Card className="mt-1">
        <SwitchRow label={t("course.transfer")} value={transfer.value} onChange={turnTransfer} />
        <CardSlice>
          <SwitchRow label={t("course.exclude")} {...excluded} />
        </CardSlice>
      </Card>
    </FormScreen>
  );
}
