import type { ReactNode } from "react";
import { Card } from "../../components/cards/Card";
import { ChipCell, ChipGrid } from "../../components/chips/ChipGrid";
import type { GradeTable } from "../../domain/grades";
import { gradeCaption, gradeName } from "../wording/wording";

interface Props {
  grades: GradeTable;
  chosen?: string | null;
  onChoose: (letter: string) => void;
  /** More ChipCells, which follow P and W. */
  children?: ReactNode;
}

/** Every grade, each one tap away. */
export function GradeChoices({ grades, chosen, onChoose, children }: Props) {
  const cells = (hasPoints: boolean) =>
    [...grades.values()]
      .filter(({ thousandths }) => hasPoints === (thousandths !== null))
      .map((grade) => (
        <ChipCell
          key={grade.letter}
          grade={grade}
          caption={gradeCaption(grade)}
          spoken={gradeName(grade.letter)}
          selected={grade.letter === chosen}
          onPress={() => onChoose(grade.letter)}
        />
      ));

  return (
    <>
      <Card className="p-2">
        <ChipGrid cellWidth={100}>{cells(true)}</ChipGrid>
      </Card>
      <Card className="p-2">
        <ChipGrid cellWidth={150}>
          {cells(false)}
          {children}
        </ChipGrid>
      </Card>
    </>
  );
}
