import { Button } from "../../components/buttons/Button";
import { Card } from "../../components/cards/Card";
import { SideBySide } from "../../components/layout/SideBySide";
import { Row } from "../../components/rows/Row";
import { usePlan, usePlanStore } from "../../provider/usePlan";
import { t } from "../../translations";
import { backUp } from "../../features/backup/backUp";
import { BackupStatus } from "../../features/backup/BackupStatus";
import { dayInWords, longDate } from "../../features/backup/dates";
import { restoreFromFile, undoRestore } from "../../features/backup/restoreFlow";
import { useOneAtATime } from "../../components/buttons/useOneAtATime";
import { useNow } from "../../features/backup/useNow";

function CurrentStatus() {
  const lastBackupAt = usePlan((state) => state.plan.preferences.lastBackupAt);
  const changed = usePlan((state) => state.device.changedSinceBackup);
  const now = useNow();
  const when = lastBackupAt === null ? null : dayInWords(lastBackupAt, now);
  return <BackupStatus when={when} changed={changed} />;
}

export function BackupCard() {
  const store = usePlanStore();
  const keptAt = usePlan((state) => state.keptAt);
  const [running, run] = useOneAtATime<"backUp" | "restore" | "undo">();

  return (
    <>
      <Card deep className="gap-3 p-gutter">
        <CurrentStatus />
        <SideBySide>
          <Button
            look="gold"
            label={t("backup.backUp")}
            busy={running === "backUp"}
            onPress={() => run("backUp", () => backUp(store))}
          />
          <Button
            look="onDeep"
            label={t("restore.restore")}
            busy={running === "restore"}
            onPress={() => run("restore", () => restoreFromFile(store))}
          />
        </SideBySide>
      </Card>
      {keptAt !== null && (
        <Card>
          <Row
            icon="undo-variant"
            title={t("undoRestore.action")}
            detail={t("undoRestore.detail", { date: longDate(keptAt) })}
            onPress={() => run("undo", () => undoRestore(store))}
          />
        </Card>
      )}
    </>
  );
}
