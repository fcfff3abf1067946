import { useState } from "react";
import { Button } from "../../components/buttons/Button";
import { CauseCard } from "../../components/cards/CauseCard";
import { Picker } from "../../components/fields/Picker";
import { Sheet } from "../../components/sheets/Sheet";
import type { Edit, Refusal } from "../../domain/edits/edit";
import type { Regrades } from "../../domain/edits/scale";
import { gpaAfter } from "../../domain/forecast";
import { gradeTable } from "../../domain/grades";
import type { Plan, ScaleEntryDraft } from "../../domain/records";
import { RefusedError } from "../../provider/errors";
import { usePlan } from "../../provider/usePlan";
import { t } from "../../translations";
import { causeOf } from "../editing/causes";
import { CoursesCard } from "../editing/CoursesCard";
import { gradeOption } from "../forms/gradeOption";
import { GpaForecast } from "../gpa/GpaForecast";
import { useFormatGpa } from "../gpa/useFormatGpa";

export type WayOn = { courseId: string } | { regrades: Regrades };

interface Props {
  plan: Plan;
  refusal: Refusal;
  edit: (regrades: Regrades) => Edit;
  newLetters?: readonly ScaleEntryDraft[];
  words: Record<"action" | "blocked", string>;
  close: (wayOn?: WayOn) => void;
}

/** Says why the scale can't change, and offers to regrade the courses, singly or letter by letter. */
export function BlockedScaleSheet({ plan, refusal, edit, newLetters, words, close }: Props) {
  const gpa = useFormatGpa()(usePlan((state) => state.statistics.gpa));
  const [regrades, setRegrades] = useState<Regrades>(new Map());
  const { letters = [], courses = [] } = refusal.refused === "lettersInUse" ? refusal : {};

  const footer = (
    <>
      {newLetters && (
        <>
          <GpaForecast before={gpa} after={gpaAfter(plan, edit(regrades))} />
          <Button
            label={words.action}
            disabled={regrades.size < letters.length}
            onPress={() => close({ regrades })}
          />
        </>
      )}
      <Button label={t("common.close")} look="second" onPress={() => close()} />
    </>
  );

  return (
    <Sheet title={words.blocked} onDismiss={() => close()} footer={footer}>
      <CauseCard cause={causeOf(new RefusedError(refusal))} />
      {newLetters &&
        letters.map((letter) => (
          <Picker
            key={letter}
            label={t("scale.becomes", { letter })}
            placeholder={t("scale.chooseLetter")}
            options={[...gradeTable(newLetters).values()].map(gradeOption)}
            value={regrades.get(letter) ?? ""}
            onChange={(chosen) => setRegrades(new Map(regrades).set(letter, chosen))}
          />
        ))}
      {courses.length > 0 && (
        <CoursesCard courses={courses} onOpen={(courseId) => close({ courseId })} />
      )}
    </Sheet>
  );
}
