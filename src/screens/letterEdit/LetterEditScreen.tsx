import { useWatch } from "react-hook-form";
import { CauseCard } from "../../components/cards/CauseCard";
import { SideBySide } from "../../components/layout/SideBySide";
import { AppText } from "../../components/text/AppText";
import { deleteLetter, saveLetter } from "../../domain/edits/scale";
import { letterKey, toThousandths } from "../../domain/grades";
import type { ScaleEntry } from "../../domain/records";
import { formatPoints } from "../../domain/statistics/figures";
import { letterForm } from "../../domain/validation/forms";
import { usePlanStore } from "../../provider/usePlan";
import { t } from "../../translations";
import type { ScreenProps } from "../navigation";
import { FormScreen } from "../../features/forms/FormScreen";
import { FormText } from "../../features/forms/FormText";
import { useRecordForm } from "../../features/forms/useRecordForm";
import { useStoredRecord } from "../../features/forms/useStoredRecord";
import { askToChangeScale } from "../../features/scale/scaleChange";
import { LetterPreview } from "./LetterPreview";

const isPassMark = (letter: string) => ["S", "CR"].includes(letterKey(letter));

export function LetterEditScreen({ route, navigation }: ScreenProps<"LetterEdit">) {
  const store = usePlanStore();
  const stored = useStoredRecord("scale", route.params.id);
  const { form, fields, submit, save, finish } = useRecordForm({
    schema: letterForm,
    initial: {
      letter: stored?.letter ?? "",
      points: stored ? formatPoints(toThousandths(stored.points)) : "",
    },
    fieldFor: { repeatedLetter: "letter" },
  });
  const typed = useWatch({ control: form.control });

  const onSave = submit(async (draft) => {
    if (await save(saveLetter(draft, stored?.id), draft.letter)) finish();
  });

  const askToDelete = ({ id, letter }: ScaleEntry) =>
    askToChangeScale(store, {
      edit: () => deleteLetter(id),
      question: {
        title: t("letter.deleteTitle"),
        body: t("letter.deleteBody", { letter }),
      },
      words: {
        action: t("letter.deleteAction"),
        done: t("form.deleted", { name: letter }),
        blocked: t("letter.notDeleted", { letter }),
      },
      openCourse: (courseId) => navigation.navigate("CourseEdit", { id: courseId }),
    });

  return (
    <FormScreen
      title={t(stored ? "letter.editTitle" : "letter.newTitle")}
      onSave={onSave}
      onDelete={stored && (async () => (await askToDelete(stored)) && finish())}
    >
      <LetterPreview
        stored={stored}
        letter={letterForm.shape.letter.safeParse(typed.letter).data}
        points={letterForm.shape.points.safeParse(typed.points).data}
      />
      <SideBySide>
        <FormText
          of={fields}
          name="letter"
          label={t("letter.letter")}
          autoFocus={!stored}
          autoCapitalize="characters"
          autoCorrect={false}
          next="points"
        />
        <FormText
          of={fields}
          name="points"
          label={t("letter.points")}
          inputMode="decimal"
          selectTextOnFocus
          onSubmitEditing={onSave}
        />
      </SideBySide>
      {isPassMark(typed.letter ?? "") && <CauseCard cause={t("letter.passHint")} />}
      <AppText variant="small" color="muted" className="px-0.5">
        {t("letter.failsHint")}
      </AppText>
    </FormScreen>
  );
}
