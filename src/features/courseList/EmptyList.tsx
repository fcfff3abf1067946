import { useNavigation } from "@react-navigation/native";
import { Button } from "../../components/buttons/Button";
import { EmptyState } from "../../components/cards/EmptyState";
import { ScrollingColumn } from "../../components/layout/ScrollingColumn";
import { t } from "../../translations";

/** What a tab shows until it has something to list. */
export function EmptyList({ tab, onAdd }: { tab: "plan" | "semesters"; onAdd: () => void }) {
  const navigation = useNavigation();
  return (
    <ScrollingColumn>
      <EmptyState scene={tab} title={t(`${tab}.emptyTitle`)} body={t(`${tab}.emptyBody`)}>
        <Button icon="plus" label={t(`${tab}.emptyAction`)} onPress={onAdd} />
        <Button
          look="second"
          icon="tray-arrow-down"
          label={t("courseList.importCourses")}
          onPress={() => navigation.navigate("Import")}
        />
      </EmptyState>
    </ScrollingColumn>
  );
}
