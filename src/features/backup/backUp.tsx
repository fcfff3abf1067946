import { Card } from "../../components/cards/Card";
import { Row } from "../../components/rows/Row";
import { ask } from "../../components/sheets/ask";
import { prepareBackup, type PreparedBackup } from "../../provider/backingUp";
import type { PlanStore } from "../../provider/planStore";
import { t } from "../../translations";
import { reportFailure, reportSaved } from "../editing/runEdit";
import { planContents } from "./planContents";

/** The share sheet closes in the same way whether or not it saved, so only the student knows. */
async function isSaved(backup: PreparedBackup, contents: string): Promise<boolean> {
  const toFolder = { label: t("backup.toFolder"), value: "folder", look: "second" } as const;
  const answer = await ask<"yes" | "folder">({
    title: t("backup.askTitle"),
    subject: () => (
      <Card>
        <Row icon="file-document-outline" title={backup.name} detail={contents} />
      </Card>
    ),
    body: t("backup.askBody"),
    choices: [{ label: t("backup.yes"), value: "yes" }, ...(backup.saveToFolder ? [toFolder] : [])],
  });
  if (answer !== "folder") return answer === "yes";
  return (await backup.saveToFolder?.()) || isSaved(backup, contents);
}

async function saveFile(store: PlanStore): Promise<PreparedBackup | undefined> {
  try {
    const backup = await prepareBackup(store);
    await backup.share();
    return (await isSaved(backup, planContents(store.getState().plan))) ? backup : undefined;
  } catch (error) {
    const again = await reportFailure(t("backup.failed"), error, t("common.tryAgain"));
    return again && saveFile(store);
  }
}

export async function backUp(store: PlanStore): Promise<void> {
  const saved = await saveFile(store);
  await saved?.confirm().then(
    () => reportSaved(t("backup.done")),
    (error: unknown) => reportFailure(t("backup.notStamped"), error),
  );
}
