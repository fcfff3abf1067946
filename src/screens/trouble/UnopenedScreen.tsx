import { Button } from "../../components/buttons/Button";
import { restoreIntoNewDatabase } from "../../features/backup/restoreFlow";
import { StorageError } from "../../interfaces/repository";
import type { Launch } from "../../provider/launch";
import { t } from "../../translations";
import { causeOf } from "../../features/editing/causes";
import { useOneAtATime } from "../../components/buttons/useOneAtATime";
import { TroubleScreen } from "./TroubleScreen";

/** Stands in for the whole app when the database won't open. */
export function UnopenedScreen({ launch, error }: { launch: Launch; error: unknown }) {
  const [running, run] = useOneAtATime();
  const fault = error instanceof StorageError ? error.fault : "unknown";
  const restore = () => restoreIntoNewDatabase(launch);

  return (
    <TroubleScreen
      title={t(`trouble.${fault}`)}
      body={t("trouble.untouched", { cause: causeOf(error) })}
    >
      {/* A restart, because a browser's SQLite worker never recovers from a failed start. */}
      <Button label={t("common.tryAgain")} onPress={launch.services.restart} />
      {fault === "damaged" && (
        <Button
          look="second"
          label={t("me.firstLaunch.restore")}
          busy={!!running}
          onPress={() => run("restore", restore)}
        />
      )}
    </TroubleScreen>
  );
}
