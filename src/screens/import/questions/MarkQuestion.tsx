import { Button } from "../../../components/buttons/Button";
import { Card } from "../../../components/cards/Card";
import { ChipCell, ChipGrid } from "../../../components/chips/ChipGrid";
import type { GradeChipProps } from "../../../components/chips/GradeChip";
import { ask } from "../../../components/sheets/ask";
import { present } from "../../../components/sheets/present";
import {
  gradeTable,
  PASS,
  toThousandths,
  WITHDRAWN,
  type GradeTable,
} from "../../../domain/grades";
import {
  canJoinScale,
  likelyPoints,
  type Mark,
  type MarkAnswer,
} from "../../../domain/import/markAnswers";
import { isTransferMark } from "../../../domain/import/reading/marks";
import { LIMITS } from "../../../domain/limits";
import { formatPoints } from "../../../domain/statistics/figures";
import { scaleEntryFields } from "../../../domain/validation/fields";
import { gradeCaption } from "../../../features/wording/wording";
import { t } from "../../../translations";
import type { Reviewing } from "../review/useReview";
import { ChoiceRow } from "./ChoiceRow";
import { NumberSheet } from "./NumberSheet";

function inWords(answer: MarkAnswer): string {
  if (answer.kind === "letter") return answer.letter;
  if (answer.kind === "newLetter") {
    return t("markQuestion.points", { points: formatPoints(toThousandths(answer.points)) });
  }
  return answer.kind === "transfer" && answer.letter
    ? t("markQuestion.transferWith", { letter: answer.letter })
    : t(`markQuestion.answer.${answer.kind}`);
}

interface MeaningsProps {
  mark: Mark;
  grades: GradeTable;
  onChoose: (answer: MarkAnswer) => void;
}

function Meanings({ mark, grades, onChoose }: MeaningsProps) {
  const cell = (answer: MarkAnswer, chip: GradeChipProps, caption = inWords(answer)) => (
    <ChipCell
      key={inWords(answer)}
      {...chip}
      caption={caption}
      spoken={inWords(answer)}
      selected={inWords(answer) === inWords(mark.answer)}
      onPress={() => onChoose(answer)}
    />
  );
  const kind = isTransferMark(mark.printed) ? "transfer" : "letter";
  const letters = [...grades.values()].filter((grade) => grade.thousandths !== null);
  return (
    <>
      <Card className="p-2">
        <ChipGrid cellWidth={100}>
          {letters.map((grade) =>
            cell({ kind, letter: grade.letter }, { grade }, gradeCaption(grade)),
          )}
        </ChipGrid>
      </Card>
      <Card className="p-2">
        <ChipGrid cellWidth={150}>
          {cell({ kind: "pass" }, { grade: grades.get(PASS) })}
          {cell({ kind: "withdrawn" }, { grade: grades.get(WITHDRAWN) })}
          {cell({ kind: "inProgress" }, { status: "in_progress" })}
          {cell({ kind: "transfer", letter: null }, { status: "completed" })}
        </ChipGrid>
      </Card>
    </>
  );
}

const askForPoints = (mark: string, likely: number | undefined, top: number) =>
  present<MarkAnswer>((close) => (
    <NumberSheet
      words={{
        title: t("markQuestion.pointsTitle", { mark }),
        body: t("markQuestion.pointsBody"),
        label: t("letter.points"),
        action: t("markQuestion.pointsAction"),
      }}
      field={scaleEntryFields.points}
      initial={likely}
      stepping={{
        least: 0,
        most: LIMITS.points,
        step: 0.5,
        start: top,
        down: t("markQuestion.fewer"),
        up: t("markQuestion.more"),
      }}
      onAnswer={(points) => close({ kind: "newLetter", points })}
      onDismiss={close}
    />
  ));

export function MarkQuestion({ mark, list, review, answer }: Reviewing & { mark: Mark }) {
  const { printed } = mark;
  const { scale } = review;

  async function change() {
    const chosen = await ask<MarkAnswer | "add">({
      title: t("markQuestion.title", { mark: printed }),
      subject: (choose) => (
        <>
          {canJoinScale(mark) && (
            <Button
              label={t("markQuestion.add", { mark: printed })}
              look={mark.answer.kind === "unknown" ? "gold" : "second"}
              onPress={() => choose("add")}
            />
          )}
          <Meanings mark={mark} grades={gradeTable(scale)} onChoose={choose} />
        </>
      ),
      choices: [{ label: t("markQuestion.leaveOut"), value: { kind: "leftOut" }, look: "second" }],
    });
    const meaning =
      chosen === "add"
        ? await askForPoints(printed, likelyPoints(mark, list), scale[0]?.points ?? 0)
        : chosen;
    if (meaning) answer(({ marks }) => ({ marks: new Map(marks).set(printed, meaning) }));
  }

  return (
    <ChoiceRow
      title={printed}
      detail={t("count.courses", { count: mark.courses })}
      answer={mark.answer.kind === "unknown" ? undefined : inWords(mark.answer)}
      onPress={change}
    />
  );
}
