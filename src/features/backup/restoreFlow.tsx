import { Card } from "../../components/cards/Card";
import { CauseCard } from "../../components/cards/CauseCard";
import { ask } from "../../components/sheets/ask";
import { InvalidBackupError, type Backup } from "../../domain/backup/format";
import { backupFileName } from "../../domain/backup/writeBackup";
import type { Plan } from "../../domain/records";
import { NEW_DEVICE } from "../../interfaces/repository";
import type { Services } from "../../interfaces/services";
import { KEPT_PLANS } from "../../provider/earlierPlans";
import type { Launch } from "../../provider/launch";
import type { PlanKeeper, PlanStore } from "../../provider/planStore";
import { openBackup, pickBackup, prepareRestore } from "../../provider/restoring";
import { t } from "../../translations";
import { causeOf } from "../editing/causes";
import { reportFailure } from "../editing/runEdit";
import { longDate } from "./dates";
import { EarlierPlanRow, summaryOf } from "./EarlierPlanRow";
import { offerReplacement, type Offer } from "./ReplaceSheet";

interface Source {
  /** Stands in for the first file. */
  text?: string;
  /** Opens Import courses, for a file that turns out to be a list of them. */
  onImport?: () => void;
}

/** Resolves true where the student wants another file. */
async function refuseFile(error: InvalidBackupError, today: number, onImport?: () => void) {
  const importable = onImport && error.flaw.cause === "courseList";
  const another = { label: t("restore.chooseAnother"), value: "another" } as const;
  const answer = await ask<"another" | "import">({
    title: t("restore.invalid"),
    subject: () => <CauseCard cause={causeOf(error)} />,
    body: t("restore.lookFor", { name: backupFileName(today) }),
    choices: importable
      ? [
          { label: t("restore.import"), value: "import" },
          { ...another, look: "second" },
        ]
      : [another],
    cancel: t("common.close"),
  });
  if (answer === "import") onImport?.();
  return answer === "another";
}

async function chooseBackup(
  services: Services,
  { text, onImport }: Source = {},
): Promise<Backup | null> {
  try {
    return text === undefined ? await pickBackup(services.files) : openBackup(text);
  } catch (error) {
    const another = await (error instanceof InvalidBackupError
      ? refuseFile(error, services.now(), onImport)
      : reportFailure(t("restore.failed"), error, t("restore.chooseAnother")));
    return another ? chooseBackup(services, { onImport }) : null;
  }
}

const wordsFor = (
  { exportedAt }: Backup,
  consequence: string,
  confirm: string,
): Offer["words"] => ({
  title: t("restore.title"),
  dated: t("restore.savedOn", { date: longDate(exportedAt) }),
  column: t("restore.backup"),
  consequence,
  confirm,
  done: t("restore.done"),
  failed: t("restore.failed"),
});

/** Resolves with whether the plan was replaced. A flawed plan has no figures, and so no `current`. */
async function restore(
  keeper: PlanKeeper,
  source?: Source,
  current?: () => Plan,
): Promise<boolean> {
  const backup = await chooseBackup(keeper.services, source);
  if (!backup) return false;
  try {
    const { keepsCurrent, leaving, commit } = await prepareRestore(keeper, backup.plan);
    const consequence = t(keepsCurrent ? "restore.replaces" : "restore.replacesNothing");
    const lost = leaving && !leaving.inBackup && (await summaryOf(keeper, leaving));
    return await offerReplacement({
      current: current?.(),
      incoming: backup.plan,
      words: wordsFor(backup, consequence, t("restore.confirm")),
      warning: lost && (
        <Card testID="leaving-plan">
          <CauseCard cause={t("earlier.leaves", { most: KEPT_PLANS })} />
          <EarlierPlanRow summary={lost} />
        </Card>
      ),
      replace: commit,
    });
  } catch (error) {
    await reportFailure(t("restore.failed"), error);
    return false;
  }
}

export const restoreFromFile = (store: PlanStore, onImport?: () => void) =>
  restore(store, { onImport }, () => store.getState().plan);

/** For a backup that arrived some other way. */
export const restoreFromText = (store: PlanStore, text: string) =>
  restore(store, { text }, () => store.getState().plan);

export const restoreOverFlawedPlan = (keeper: PlanKeeper) => restore(keeper);

export async function restoreIntoNewDatabase(launch: Launch): Promise<void> {
  const backup = await chooseBackup(launch.services);
  if (!backup) return;
  await offerReplacement({
    incoming: backup.plan,
    words: wordsFor(backup, t("trouble.startsOver"), t("trouble.startOver")),
    replace: () => launch.startOver({ plan: backup.plan, device: NEW_DEVICE }),
  });
}
