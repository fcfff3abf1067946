import { useNavigation } from "@react-navigation/native";
import { Button } from "../../components/buttons/Button";
import { useOneAtATime } from "../../components/buttons/useOneAtATime";
import { Card } from "../../components/cards/Card";
import { AppText } from "../../components/text/AppText";
import { restoreFromFile } from "../../features/backup/restoreFlow";
import { usePlan, usePlanStore } from "../../provider/usePlan";
import { t } from "../../translations";

/** The next step for a plan without a course: its first group, and then its first course. */
export function GuideCard() {
  const navigation = useNavigation();
  const store = usePlanStore();
  const groupId = usePlan((state) => state.plan.groups[0]?.id);
  const [running, run] = useOneAtATime();
  const step = groupId ? "firstCourse" : "firstLaunch";

  const add = () =>
    groupId ? navigation.navigate("CourseEdit", { groupId }) : navigation.navigate("GroupEdit", {});
  const openImport = () => navigation.navigate("Import");

  return (
    <Card className="gap-2.5 p-gutter">
      <AppText variant="section" level={2}>
        {t(`me.${step}.title`)}
      </AppText>
      <AppText color="muted" className="mb-1">
        {t(`me.${step}.body`)}
      </AppText>
      <Button icon="plus" label={t(`me.${step}.add`)} onPress={add} />
      <Button
        look="gold"
        icon="tray-arrow-down"
        label={t("me.importCourses")}
        onPress={openImport}
      />
      {!groupId && (
        <Button
          look="quiet"
          label={t("me.firstLaunch.restore")}
          busy={!!running}
          onPress={() => run("restore", () => restoreFromFile(store, openImport))}
          className="-my-2"
        />
      )}
    </Card>
  );
}
