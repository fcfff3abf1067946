import { FigureButton } from "../../../components/buttons/FigureButton";
import { ask } from "../../../components/sheets/ask";
import { AppText } from "../../../components/text/AppText";
import type { Counting, Repeat } from "../../../domain/import/repeats";
import { reviewImport } from "../../../domain/import/review";
import { formatGpa } from "../../../domain/statistics/figures";
import { CoursesCard } from "../../../features/editing/CoursesCard";
import { t } from "../../../translations";
import type { Reviewing } from "../review/useReview";
import { ChoiceRow } from "./ChoiceRow";

const RESULTS_NAMED = 12;

export function RepeatQuestion(props: Reviewing & { repeat: Repeat }) {
  const { plan, list, answers, answer, review, repeat } = props;
  const counted = (counting: Counting) => ({
    repeats: new Map(answers.repeats).set(repeat.key, counting),
  });

  function gpaWith(counting: Counting) {
    const { statistics, after } = reviewImport(plan, list, { ...answers, ...counted(counting) });
    return formatGpa(statistics.gpa, after.preferences);
  }

  async function change() {
    const chosen = await ask<Counting>({
      title: t("repeatQuestion.title"),
      subject: (choose) => (
        <>
          <CoursesCard courses={repeat.attempts} plan={review.after} />
          <AppText color="muted">{t("repeatQuestion.body")}</AppText>
          {repeat.choices.map((counting) => (
            <FigureButton
              key={counting}
              label={t(`repeatQuestion.choice.${counting}`)}
              figure={gpaWith(counting)}
              onPress={() => choose(counting)}
            />
          ))}
        </>
      ),
    });
    if (chosen) answer(() => counted(chosen));
  }

  const results = repeat.attempts
    .slice(-RESULTS_NAMED)
    .map(({ grade, status }) => grade ?? t(`status.${status}`));
  return (
    <ChoiceRow
      title={repeat.attempts[0]?.title ?? ""}
      detail={t("repeatQuestion.detail", { results: results.join(", ") })}
      answer={t(`repeatQuestion.answer.${repeat.counting}`)}
      onPress={change}
    />
  );
}
