import { Button } from "../../components/buttons/Button";
import { useOneAtATime } from "../../components/buttons/useOneAtATime";
import { confirm } from "../../components/sheets/confirm";
import { backupFileName } from "../../domain/backup/writeBackup";
import { newPlan } from "../../domain/newPlan";
import { restoreIntoNewDatabase } from "../../features/backup/restoreFlow";
import { causeOf } from "../../features/editing/causes";
import { reportNotSaved } from "../../features/editing/runEdit";
import { NEW_DEVICE, StorageError } from "../../interfaces/repository";
import { FlawedPlanError, type Launch } from "../../provider/launch";
import { t } from "../../translations";
import { MendScreen } from "./MendScreen";
import { TroubleScreen } from "./TroubleScreen";

async function startNewPlan({ services, startOver }: Launch) {
  const agreed = await confirm({
    title: t("trouble.newPlanTitle"),
    body: t("trouble.newPlanBody"),
    action: t("trouble.newPlanAction"),
  });
  if (agreed)
    await startOver({ plan: newPlan(services.newId), device: NEW_DEVICE }).catch(reportNotSaved);
}

/** Stands in for the whole app when the plan won't open. */
export function UnopenedScreen({ launch, error }: { launch: Launch; error: unknown }) {
  const [running, run] = useOneAtATime<"restore" | "new">();
  if (error instanceof FlawedPlanError)
    return <MendScreen stored={error.stored} keeper={error.keeper} />;
  const fault = error instanceof StorageError ? error.fault : "unknown";
  const damaged = fault === "damaged";

  return (
    <TroubleScreen
      title={t(`trouble.${fault}`)}
      body={t(damaged ? "trouble.waysOut" : "trouble.untouched", {
        cause: causeOf(error),
        name: backupFileName(launch.services.now()),
      })}
    >
      {damaged && (
        <>
          <Button
            label={t("trouble.restore")}
            busy={running === "restore"}
            onPress={() => run("restore", () => restoreIntoNewDatabase(launch))}
          />
          <Button
            look="second"
            label={t("trouble.newPlan")}
            busy={running === "new"}
            onPress={() => run("new", () => startNewPlan(launch))}
          />
        </>
      )}
      {/* A restart, because a browser's SQLite worker never recovers from a failed start. */}
      <Button
        look={damaged ? "quiet" : "main"}
        label={t("common.tryAgain")}
        onPress={launch.services.restart}
      />
    </TroubleScreen>
  );
}
