import { View } from "react-native";
import type { Grade } from "../../domain/grades";
import type { Status } from "../../domain/records";
import { Icon } from "../icons/Icon";
import { FittedText } from "../text/FittedText";

const GRADED = {
  high: { face: "bg-gold", text: "navy" },
  middle: { face: "bg-ink", text: "card" },
  low: { face: "bg-tint", text: "ink" },
  noCredit: { face: "border-2 border-accent", text: "accent" },
} as const;

const UNGRADED = {
  planned: {
    face: "border-2 border-dashed border-steel",
    icon: "calendar-blank-outline",
    color: "muted",
  },
  in_progress: { face: "border-2 border-ink", icon: "progress-clock", color: "ink" },
  completed: { face: "bg-tint", icon: "check", color: "ink" },
} as const;

const SHAPE = "h-9 min-w-11 items-center justify-center rounded-chip px-0.5";

export interface GradeChipProps {
  grade?: Pick<Grade, "letter" | "standing">;
  /** Shown where there is no grade. */
  status?: Status;
}

export function GradeChip({ grade, status = "completed" }: GradeChipProps) {
  if (!grade) {
    const { face, icon, color } = UNGRADED[status];
    return (
      <View className={`${SHAPE} ${face}`}>
        <Icon name={icon} color={color} size={20} />
      </View>
    );
  }
  const { face, text } = GRADED[grade.standing];
  return (
    <View className={`${SHAPE} ${face}`}>
      <FittedText variant={grade.letter.length > 2 ? "label" : "letter"} color={text} most={1.4}>
        {grade.letter}
      </FittedText>
    </View>
  );
}

/** Stands where a grade can be tried. */
export function UntriedChip() {
  return (
    <View className={`${SHAPE} ${UNGRADED.planned.face}`}>
      <FittedText variant="letter" color="muted" most={1.4}>
        ?
      </FittedText>
    </View>
  );
}
