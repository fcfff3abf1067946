import { useNavigation } from "@react-navigation/native";
import { Button } from "../../components/buttons/Button";
import { Card } from "../../components/cards/Card";
import { SideBySide } from "../../components/layout/SideBySide";
import { CardSlice } from "../../components/rows/CardSlice";
import { Row } from "../../components/rows/Row";
import { planBeforeRestore } from "../../provider/earlierPlans";
import { usePlan, usePlanStore } from "../../provider/usePlan";
import { t } from "../../translations";
import { backUp } from "../../features/backup/backUp";
import { BackupStatus } from "../../features/backup/BackupStatus";
import { dateAndTime, dayInWords } from "../../features/backup/dates";
import { showEarlierPlans, undoRestore } from "../../features/backup/earlierPlansFlow";
import { restoreFromFile } from "../../features/backup/restoreFlow";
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
  const navigation = useNavigation();
  const keptCount = usePlan((state) => state.kept.length);
  const replaced = usePlan(planBeforeRestore);
  const [running, run] = useOneAtATime<"backUp" | "restore" | "earlier">();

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
            onPress={() =>
              run("restore", () => restoreFromFile(store, () => navigation.navigate("Import")))
            }
          />
        </SideBySide>
      </Card>
      {keptCount > 0 && (
        <Card>
          {replaced && (
            <Row
              icon="undo-variant"
              title={t("undoRestore.action")}
              detail={t("undoRestore.detail", { date: dateAndTime(replaced.replacedAt) })}
              onPress={() => run("earlier", () => undoRestore(store, replaced))}
            />
          )}
          <CardSlice first={!replaced}>
            <Row
              icon="history"
              title={t("earlier.title")}
              detail={t("earlier.count", { count: keptCount })}
              onPress={() => run("earlier", () => showEarlierPlans(store))}
            />
          </CardSlice>
        </Card>
      )}
    </>
  );
}
