import { Component, type ReactNode } from "react";
import { Button } from "../../components/buttons/Button";
import { backUp } from "../../features/backup/backUp";
import { usePlanStore } from "../../provider/usePlan";
import { t } from "../../translations";
import { useOneAtATime } from "../../components/buttons/useOneAtATime";
import { TroubleScreen } from "./TroubleScreen";

function CrashScreen({ onBack }: { onBack: () => void }) {
  const store = usePlanStore();
  const [running, run] = useOneAtATime();

  return (
    <TroubleScreen title={t("trouble.crashTitle")} body={t("trouble.crashBody")}>
      <Button label={t("trouble.backToMe")} onPress={onBack} />
      <Button
        look="second"
        label={t("backup.backUp")}
        busy={!!running}
        onPress={() => run("backUp", () => backUp(store))}
      />
    </TroubleScreen>
  );
}

export class CrashBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError = () => ({ crashed: true });

  override render() {
    if (!this.state.crashed) return this.props.children;
    return <CrashScreen onBack={() => this.setState({ crashed: false })} />;
  }
}
