import { present } from "../../components/sheets/present";
import { InvalidBackupError, type Backup } from "../../domain/backup/format";
import { isEmptyPlan } from "../../domain/newPlan";
import type { Plan } from "../../domain/records";
import type { BackupFiles } from "../../interfaces/files";
import type { Launch } from "../../provider/launch";
import type { PlanStore } from "../../provider/planStore";
import { openBackup, pickBackup, prepareUndoRestore, restore } from "../../provider/restoring";
import { t } from "../../translations";
import { reportFailure } from "../editing/runEdit";
import { longDate } from "./dates";
import { ReplaceSheet } from "./ReplaceSheet";

async function chooseBackup(files: BackupFiles, text?: string): Promise<Backup | null> {
  try {
    return text === undefined ? await pickBackup(files) : openBackup(text);
  } catch (error) {
    const title = t(error instanceof InvalidBackupError ? "restore.invalid" : "restore.failed");
    const another = await reportFailure(title, error, t("restore.chooseAnother"));
    return another ? chooseBackup(files) : null;
  }
}

interface Target {
  current?: Plan;
  consequence: string;
  confirm: string;
  replace: (plan: Plan) => Promise<void>;
}

function offerBackup({ plan, exportedAt }: Backup, { current, replace, ...ownWords }: Target) {
  const words = {
    ...ownWords,
    title: t("restore.title"),
    dated: t("restore.savedOn", { date: longDate(exportedAt) }),
    column: t("restore.backup"),
    done: t("restore.done"),
    failed: t("restore.failed"),
  };
  return present((close) => (
    <ReplaceSheet
      current={current}
      incoming={plan}
      words={words}
      replace={() => replace(plan)}
      close={close}
    />
  ));
}

async function offerToRestore(store: PlanStore, backup: Backup | null): Promise<boolean> {
  if (!backup) return false;
  const current = store.getState().plan;
  await offerBackup(backup, {
    current,
    consequence: t(isEmptyPlan(current) ? "restore.replacesNothing" : "restore.replaces"),
    confirm: t("restore.confirm"),
    replace: (plan) => restore(store, plan),
  });
  return store.getState().plan !== current;
}

export const restoreFromFile = async (store: PlanStore) =>
  offerToRestore(store, await chooseBackup(store.services.files));

/** For a backup that arrived some other way. Resolves with whether the plan was replaced. */
export const restoreFromText = async (store: PlanStore, text: string) =>
  offerToRestore(store, await chooseBackup(store.services.files, text));

export async function restoreIntoNewDatabase(launch: Launch): Promise<void> {
  const backup = await chooseBackup(launch.services.files);
  if (!backup) return;
  await offerBackup(backup, {
    consequence: t("trouble.startsOver"),
    confirm: t("trouble.startOver"),
    replace: launch.startOver,
  });
}

export async function undoRestore(store: PlanStore): Promise<void> {
  const failed = t("undoRestore.failed");
  try {
    const { earlier, swap } = await prepareUndoRestore(store);
    const words = {
      title: t("undoRestore.title"),
      dated: t("undoRestore.replacedOn", { date: longDate(earlier.exportedAt) }),
      column: t("undoRestore.earlier"),
      consequence: t("undoRestore.swaps"),
      confirm: t("undoRestore.confirm"),
      done: t("undoRestore.done"),
      failed,
    };
    const current = store.getState().plan;
    await present((close) => (
      <ReplaceSheet
        current={current}
        incoming={earlier.plan}
        words={words}
        replace={swap}
        close={close}
      />
    ));
  } catch (error) {
    await reportFailure(failed, error);
  }
}
