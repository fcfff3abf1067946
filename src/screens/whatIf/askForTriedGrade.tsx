import { Card } from "../../components/cards/Card";
import { ChipCell, ChipGrid } from "../../components/chips/ChipGrid";
import { ask } from "../../components/sheets/ask";
import { AppText } from "../../components/text/AppText";
import type { GradeTable } from "../../domain/grades";
import { gradeCaption, gradeName } from "../../features/wording/wording";
import { t } from "../../translations";

interface Props {
  grades: GradeTable;
  tried?: string;
  onChoose: (letter: string) => void;
}

function Grades({ grades, tried, onChoose }: Props) {
  return [true, false].map((hasPoints) => (
    <Card key={String(hasPoints)} className="p-2">
      <ChipGrid cellWidth={hasPoints ? 100 : 150}>
        {[...grades.values()]
          .filter(({ thousandths }) => hasPoints === (thousandths !== null))
          .map((grade) => (
            <ChipCell
              key={grade.letter}
              grade={grade}
              caption={gradeCaption(grade)}
              spoken={gradeName(grade.letter)}
              selected={grade.letter === tried}
              onPress={() => onChoose(grade.letter)}
            />
          ))}
      </ChipGrid>
    </Card>
  ));
}

/** Resolves with a letter, with null to clear the `tried` one, or with undefined on cancel. */
export const askForTriedGrade = (subject: string, grades: GradeTable, tried?: string) =>
  ask<string | null>({
    title: t("whatIf.sheetTitle"),
    subject: (answer) => (
      <>
        <AppText variant="strong">{subject}</AppText>
        <Grades grades={grades} tried={tried} onChoose={answer} />
      </>
    ),
    body: t("whatIf.sheetBody"),
    choices: tried ? [{ label: t("whatIf.clear"), value: null, look: "danger" }] : [],
  });
