import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "../../components/buttons/Button";
import { present } from "../../components/sheets/present";
import { Sheet } from "../../components/sheets/Sheet";
import { AppText } from "../../components/text/AppText";
import type { Plan } from "../../domain/records";
import { t } from "../../translations";
import { reportFailure, reportSaved } from "../editing/runEdit";
import { useOneAtATime } from "../../components/buttons/useOneAtATime";
import { Comparison } from "./Comparison";
import { planContents } from "./planContents";

export interface Offer {
  current?: Plan;
  incoming: Plan;
  words: Record<
    "title" | "dated" | "column" | "consequence" | "confirm" | "done" | "failed",
    string
  >;
  /** What the student must know before agreeing. */
  warning?: ReactNode;
  replace: () => Promise<void>;
}

function ReplaceSheet({ offer, close }: { offer: Offer; close: (replaced?: true) => void }) {
  const { current, incoming, words, warning, replace } = offer;
  const [running, run] = useOneAtATime();

  async function confirm() {
    try {
      await replace();
      close(true);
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
      {warning}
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

/** Sets a plan beside the current one. Resolves with whether the student put it in its place. */
export const offerReplacement = async (offer: Offer) =>
  !!(await present<true>((close) => <ReplaceSheet offer={offer} close={close} />));
