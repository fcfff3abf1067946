import { FigureButton } from "../../components/buttons/FigureButton";
import { ask } from "../../components/sheets/ask";
import { AppText } from "../../components/text/AppText";
import type { Edit } from "../../domain/edits/edit";
import { gpaAfter, planAfter } from "../../domain/forecast";
import type { Plan } from "../../domain/records";
import type { Answerer, RetakeQuestion } from "../../domain/retakes/questions";
import { settled } from "../../domain/retakes/settled";
import type { PlanStore, Undo } from "../../provider/planStore";
import { t } from "../../translations";
import { CoursesCard } from "./CoursesCard";

class Unanswered extends Error {
  readonly question: RetakeQuestion;

  constructor(question: RetakeQuestion) {
    super(`Unanswered: ${question.kind}`);
    this.question = question;
  }
}

/** Gives the answers so far, in the order of their questions, and leaves the rest to `otherwise`. */
function replaying(answers: readonly boolean[], otherwise: Answerer): Answerer {
  let asked = 0;
  return (question) => answers[asked++] ?? otherwise(question);
}

function askStudent(
  { kind, attempts, affected }: RetakeQuestion,
  plan: Plan,
  answered: (yes: boolean) => Edit,
) {
  const words = { count: affected.length, grade: affected[0]?.grade ?? "" };
  const title = t(`retake.${kind}.title`, words);
  const body = t(`retake.${kind}.body`);
  const labelOf = (yes: boolean) => t(`retake.${kind}.${yes ? "yes" : "no"}`, words);
  const courses = <CoursesCard courses={attempts} plan={planAfter(plan, answered(false))} />;

  if (kind === "countOnce") {
    return ask<boolean>({
      title,
      subject: () => courses,
      body,
      choices: [
        { label: labelOf(true), value: true },
        { label: labelOf(false), value: false, look: "second" },
      ],
    });
  }
  return ask<boolean>({
    title,
    subject: (answer) => (
      <>
        {courses}
        <AppText color="muted">{body}</AppText>
        {[true, false].map((yes) => (
          <FigureButton
            key={labelOf(yes)}
            label={labelOf(yes)}
            figure={gpaAfter(plan, answered(yes))}
            onPress={() => answer(yes)}
          />
        ))}
      </>
    ),
  });
}

/**
 * Tries the edit until each of its questions has an answer, so that it is still one transaction,
 * and sees the plan as the writes before it leave it. Undefined where the student cancels.
 */
export async function editAskingAboutRetakes(
  store: PlanStore,
  edit: Edit,
  answers: readonly boolean[] = [],
): Promise<Undo | undefined> {
  const stop: Answerer = (question) => {
    throw new Unanswered(question);
  };
  try {
    return await store.edit(settled(edit, replaying(answers, stop)));
  } catch (error) {
    if (!(error instanceof Unanswered)) throw error;
    const answer = await askStudent(error.question, store.getState().plan, (yes) =>
      settled(
        edit,
        replaying([...answers, yes], () => false),
      ),
    );
    return answer === undefined
      ? undefined
      : editAskingAboutRetakes(store, edit, [...answers, answer]);
  }
}
