import { Button } from "../../components/buttons/Button";
import { Card } from "../../components/cards/Card";
import { CauseCard } from "../../components/cards/CauseCard";
import { CardSlice } from "../../components/rows/CardSlice";
import { Row } from "../../components/rows/Row";
import { present } from "../../components/sheets/present";
import { Sheet } from "../../components/sheets/Sheet";
import { AppText } from "../../components/text/AppText";
import type { Damage } from "../../domain/backup/mendPlan";
import type { KeptEntry } from "../../interfaces/repository";
import { KEPT_PLANS, prepareReturn } from "../../provider/earlierPlans";
import type { PlanStore } from "../../provider/planStore";
import { t } from "../../translations";
import { reportFailure } from "../editing/runEdit";
import { damagedRecord, damageInWords } from "./damageWords";
import { dateAndTime } from "./dates";
import { EarlierPlanRow, summaryOf, type KeptSummary } from "./EarlierPlanRow";
import { offerReplacement } from "./ReplaceSheet";

function DamageList({ damage }: { damage: Damage[] }) {
  return (
    <Card>
      <CauseCard cause={t("earlier.checkAfter")} />
      {damage.map((one) => (
        <CardSlice key={one.key}>
          <Row title={damagedRecord(one)} detail={damageInWords(one)} />
        </CardSlice>
      ))}
    </Card>
  );
}

/** Resolves with whether the student went back. */
async function offerReturn(store: PlanStore, entry: KeptEntry, title: string) {
  const { plan, damage, keepsCurrent, commit } = await prepareReturn(store, entry);
  return offerReplacement({
    current: store.getState().plan,
    incoming: plan,
    words: {
      title,
      dated: t("earlier.replacedOn", { date: dateAndTime(entry.replacedAt) }),
      column: t("earlier.column"),
      consequence: t(keepsCurrent ? "earlier.swaps" : "restore.replacesNothing"),
      confirm: t("earlier.confirm"),
      done: t("earlier.done"),
      failed: t("earlier.failed"),
    },
    warning: damage.length > 0 && <DamageList damage={damage} />,
    replace: commit,
  });
}

const askWhich = (summaries: KeptSummary[]) =>
  present<KeptEntry>((close) => (
    <Sheet
      title={t("earlier.title")}
      onDismiss={() => close()}
      footer={<Button look="second" label={t("common.close")} onPress={() => close()} />}
    >
      <AppText color="muted">{t("earlier.body", { most: KEPT_PLANS })}</AppText>
      <Card testID="earlier-plans">
        {summaries.map((summary, at) => (
          <EarlierPlanRow
            key={summary.entry.id}
            summary={summary}
            first={at === 0}
            onPress={() => close(summary.entry)}
          />
        ))}
      </Card>
    </Sheet>
  ));

async function chooseEarlierPlan(store: PlanStore): Promise<void> {
  // One at a time, so that only one large plan is ever in memory.
  const summaries: KeptSummary[] = [];
  for (const entry of store.getState().kept) summaries.unshift(await summaryOf(store, entry));

  for (;;) {
    const entry = await askWhich(summaries);
    if (!entry || (await offerReturn(store, entry, t("earlier.goBack")))) return;
  }
}

const reportNotOpened = (error: unknown) => reportFailure(t("earlier.failed"), error);

export const showEarlierPlans = (store: PlanStore) =>
  chooseEarlierPlan(store).catch(reportNotOpened);

export const undoRestore = (store: PlanStore, entry: KeptEntry) =>
  offerReturn(store, entry, t("undoRestore.title")).catch(reportNotOpened);
