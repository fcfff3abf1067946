import { useState } from "react";
import { Segments } from "../../../components/fields/Segments";
import { present } from "../../../components/sheets/present";
import type { FirstTerm } from "../../../domain/import/reading/placeTerms";
import type { Term } from "../../../domain/records";
import { semesterFields } from "../../../domain/validation/fields";
import { yearStepping } from "../../../features/forms/steppings";
import { semesterName } from "../../../features/wording/wording";
import { usePlanStore } from "../../../provider/usePlan";
import { t } from "../../../translations";
import type { Reviewing } from "../review/useReview";
import { ChoiceRow } from "./ChoiceRow";
import { NumberSheet } from "./NumberSheet";

const SEASONS: Term[] = ["fall", "winter", "spring", "summer"];

interface SheetProps {
  likely: FirstTerm;
  close: (answer?: FirstTerm | "none") => void;
}

function FirstTermSheet({ likely, close }: SheetProps) {
  const [term, setTerm] = useState(likely.term);
  return (
    <NumberSheet
      words={{
        title: t("termQuestion.title"),
        body: t("termQuestion.body"),
        label: t("semester.year"),
        action: t("termQuestion.action"),
      }}
      field={semesterFields.year}
      initial={likely.year}
      stepping={yearStepping(likely.year)}
      onAnswer={(year) => close({ term, year })}
      otherwise={{ label: t("termQuestion.none"), onPress: () => close("none") }}
      onDismiss={close}
    >
      <Segments
        label={t("semester.term")}
        options={SEASONS.map((value) => ({ value, label: t(`term.${value}`) }))}
        value={term}
        onChange={setTerm}
      />
    </NumberSheet>
  );
}

const inWords = (first: FirstTerm | "none") =>
  first === "none" ? t("termQuestion.none") : semesterName({ ...first, label: null });

export function TermQuestion({ plan, answers: { firstTerm }, answer }: Reviewing) {
  const { now } = usePlanStore().services;

  async function change() {
    const likely: FirstTerm = (firstTerm !== "none" && firstTerm) ||
      plan.semesters.find(({ term }) => SEASONS.includes(term)) || {
        term: "fall",
        year: new Date(now()).getFullYear(),
      };
    const chosen = await present<FirstTerm | "none">((close) => (
      <FirstTermSheet likely={likely} close={close} />
    ));
    if (chosen) answer(() => ({ firstTerm: chosen }));
  }

  return (
    <ChoiceRow
      title={t("termQuestion.row")}
      detail={t("termQuestion.detail")}
      answer={firstTerm ? inWords(firstTerm) : undefined}
      onPress={change}
    />
  );
}
