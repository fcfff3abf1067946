import { memo } from "react";
import { Tappable } from "../../components/buttons/Tappable";
import { GradeChip, UntriedChip } from "../../components/chips/GradeChip";
import { SwitchTrack } from "../../components/fields/SwitchRow";
import { Icon } from "../../components/icons/Icon";
import { CardSlice } from "../../components/rows/CardSlice";
import { RowText } from "../../components/rows/RowText";
import { AppText } from "../../components/text/AppText";
import type { Grade } from "../../domain/grades";
import type { Course } from "../../domain/records";
import { dotted, gradeName } from "../../features/wording/wording";
import { t } from "../../translations";
import type { TrialActions } from "./useTrial";

interface SwitchProps {
  course: Course;
  /** The earlier attempts whose grades this one could replace. */
  oldAttempts?: readonly Course[];
  replaces: boolean;
  actions: TrialActions;
}

function ReplaceSwitch({ course, oldAttempts, replaces, actions }: SwitchProps) {
  if (!oldAttempts) return null;
  const label = t("whatIf.replaces", {
    count: oldAttempts.length,
    grade: oldAttempts[0]?.grade ?? "",
  });
  return (
    <Tappable
      role="switch"
      aria-label={t("whatIf.spokenReplaces", { label, title: course.title })}
      aria-checked={replaces}
      onPress={() => actions.setReplaces(course, !replaces)}
      className="-mt-1 min-h-touch flex-row items-center gap-2 px-gutter pb-1 active:opacity-70"
    >
      <Icon name="restart" color="muted" size={20} />
      <AppText className="flex-1">{label}</AppText>
      <SwitchTrack on={replaces} />
    </Tappable>
  );
}

interface Props extends SwitchProps {
  tried?: Grade;
  first: boolean;
  last: boolean;
}

export const TriedCourse = memo(function TriedCourse({ tried, first, last, ...own }: Props) {
  const { course, actions } = own;
  const { title, code, creditHours, excludeFromGpa } = course;
  return (
    <CardSlice first={first} last={last}>
      <Tappable
        role="button"
        aria-label={
          tried
            ? t("whatIf.tryingFor", { title, grade: gradeName(tried.letter) })
            : t("whatIf.tryFor", { title })
        }
        onPress={() => actions.askGrade([course], dotted(title, code), tried?.letter)}
        className="min-h-row flex-row items-center gap-3 px-gutter py-2 active:bg-tint"
      >
        <RowText
          title={title}
          detail={dotted(
            code,
            t("count.hours", { count: creditHours }),
            excludeFromGpa && t("courseRow.excluded"),
          )}
        />
        {tried ? <GradeChip grade={tried} /> : <UntriedChip />}
      </Tappable>
      <ReplaceSwitch {...own} />
    </CardSlice>
  );
});
