import { View } from "react-native";
import { Button } from "../../components/buttons/Button";
import { Sheet } from "../../components/sheets/Sheet";
import { AppText } from "../../components/text/AppText";
import type { Plan } from "../../domain/records";
import { t } from "../../translations";
import { reportFailure, reportSaved } from "../editing/runEdit";
import { useOneAtATime } from "../../components/buttons/useOneAtATime";
import { Comparison } from "./Comparison";
import { planContents } from "./planContents";

interface Props {
  current?: Plan;
  incoming: Plan;
  words: Record<
    "title" | "dated" | "column" | "consequence" | "confirm" | "done" | "failed",
    string
  >;
  replace: () => Promise<void>;
  close: () => void;
}

/** Sets a plan beside the current one, and puts it in its place once the student agrees. */
export function ReplaceSheet({ current, incoming, words, replace, close }: Props) {
  const [running, run] = useOneAtATime();

  async function confirm() {
    try {
      await replace();
      close();
      reportSaved(words.done);
    } catch (error) {
      void reportFailure(words.failed, error);
    }
  }

  return (
    <Sheet title={words.title} onDismiss={() => running ?? close()}>
      <View>
        <AppText variant="strong">{planContents(incoming)}</AppText>
        <AppText color="muted">{words.dated}</AppText>
      </View>
      <Comparison current={current} incoming={incoming} incomingName={words.column} />
      <AppText color="muted">{words.consequence}</AppText>
      <View className="mt-1 gap-2">
        <Button
          label={running ? t("restore.working") : words.confirm}
          busy={!!running}
          onPress={() => run("replace", confirm)}
        />
        <Button
          label={t("common.cancel")}
          look="second"
          disabled={!!running}
          onPress={() => close()}
        />
      </View>
    </Sheet>
  );
}
