import { useMemo, useState } from "react";
import { Button } from "../../components/buttons/Button";
import { useOneAtATime } from "../../components/buttons/useOneAtATime";
import { Card } from "../../components/cards/Card";
import { CauseCard } from "../../components/cards/CauseCard";
import { FormScroll } from "../../components/fields/FormScroll";
import { Icon } from "../../components/icons/Icon";
import { Overlays } from "../../components/layout/Overlays";
import { Screen } from "../../components/layout/Screen";
import { AppText } from "../../components/text/AppText";
import { mendPlan, type Answers } from "../../domain/backup/mendPlan";
import { damagedRecord } from "../../features/backup/damageWords";
import { restoreOverFlawedPlan } from "../../features/backup/restoreFlow";
import { reportNotSaved, reportSaved } from "../../features/editing/runEdit";
import type { Stored } from "../../interfaces/repository";
import type { PlanKeeper } from "../../provider/planStore";
import { t } from "../../translations";
import { DamageCard } from "./DamageCard";

/** Names each damaged value of the stored plan, and asks for the right one. */
export function MendScreen({ stored, keeper }: { stored: Stored; keeper: PlanKeeper }) {
  const [answers, setAnswers] = useState<Answers>({});
  const [tried, setTried] = useState(false);
  const [running, run] = useOneAtATime<"save" | "restore">();
  const { plan, damage } = useMemo(() => mendPlan(stored.plan, answers), [stored, answers]);
  const firstOpen = damage.find((one) => one.open);

  async function save() {
    setTried(true);
    if (firstOpen) return;
    const device = { ...stored.device, changedSinceBackup: true };
    await keeper
      .replaceAll({ plan, device }, stored)
      .then(() => reportSaved(t("mend.done")), reportNotSaved);
  }

  return (
    <Overlays>
      <Screen marked title={t("appName")}>
        <FormScroll>
          <Card deep className="gap-1 p-gutter">
            <Icon name="bandage" color="gold" size={38} />
            <AppText variant="section" color="white" level={2} className="mt-1">
              {t("mend.title")}
            </AppText>
            <AppText color="mist">{t("mend.body")}</AppText>
          </Card>
          {damage.map((one) => (
            <DamageCard
              key={one.key}
              damage={one}
              plan={plan}
              showsError={tried}
              onAnswer={(answer) => setAnswers((given) => ({ ...given, [one.key]: answer }))}
            />
          ))}
          {tried && firstOpen && firstOpen !== damage.at(-1) && (
            <CauseCard cause={t("mend.stillOpen", { name: damagedRecord(firstOpen) })} />
          )}
          <Button
            label={t("mend.save")}
            busy={running === "save"}
            onPress={() => run("save", save)}
          />
          <Button
            look="second"
            label={t("trouble.restore")}
            busy={running === "restore"}
            onPress={() => run("restore", () => restoreOverFlawedPlan(keeper))}
          />
        </FormScroll>
      </Screen>
    </Overlays>
  );
}
