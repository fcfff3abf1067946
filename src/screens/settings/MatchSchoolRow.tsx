import { useShallow } from "zustand/react/shallow";
import { Card } from "../../components/cards/Card";
import { Row } from "../../components/rows/Row";
import { present } from "../../components/sheets/present";
import { matchSchool } from "../../domain/edits/scale";
import { presetLetters, schoolChoiceOf, type SchoolChoice } from "../../domain/presets";
import { askToChangeScale } from "../../features/scale/scaleChange";
import { schoolChoiceInWords } from "../../features/scale/schoolChoiceInWords";
import { usePlan, usePlanStore } from "../../provider/usePlan";
import { t } from "../../translations";
import { MatchSchoolSheet } from "./MatchSchoolSheet";

export function MatchSchoolRow({ openCourse }: { openCourse: (id: string) => void }) {
  const store = usePlanStore();
  const current = usePlan(useShallow((state) => schoolChoiceOf(state.plan)));

  async function open() {
    const choice = await present<SchoolChoice>((close) => (
      <MatchSchoolSheet {...store.getState()} close={close} />
    ));
    if (!choice) return;
    await askToChangeScale(store, {
      edit: (regrades) => matchSchool(choice, regrades),
      newLetters: choice.preset ? presetLetters(choice.preset, choice.aPlus) : undefined,
      words: { action: t("school.action"), done: t("school.done"), blocked: t("school.blocked") },
      openCourse,
    });
  }

  return (
    <Card className="mt-3">
      <Row
        icon="school-outline"
        title={t("school.title")}
        detail={schoolChoiceInWords(current)}
        onPress={open}
      />
    </Card>
  );
}
