import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { Card } from "../../components/cards/Card";
import { Segments } from "../../components/fields/Segments";
import { Screen } from "../../components/layout/Screen";
import { ScrollingColumn } from "../../components/layout/ScrollingColumn";
import { SectionTitle } from "../../components/layout/SectionTitle";
import { CardSlice } from "../../components/rows/CardSlice";
import { Row } from "../../components/rows/Row";
import { APPEARANCES } from "../../interfaces/repository";
import { usePlan, usePlanStore } from "../../provider/usePlan";
import { t } from "../../translations";
import { reportNotSaved } from "../../features/editing/runEdit";
import { BackupCard } from "./BackupCard";
import { ScaleSection } from "./ScaleSection";

function AppearanceSection() {
  const store = usePlanStore();
  const appearance = usePlan((state) => state.device.appearance);
  return (
    <View>
      <SectionTitle title={t("settings.appearance")} />
      <Segments
        label={t("settings.appearance")}
        options={APPEARANCES.map((value) => ({ value, label: t(`settings.${value}`) }))}
        value={appearance}
        onChange={(chosen) => store.setAppearance(chosen).catch(reportNotSaved)}
      />
    </View>
  );
}

export function SettingsScreen() {
  const navigation = useNavigation();
  return (
    <Screen title={t("settings.title")}>
      <ScrollingColumn>
        <BackupCard />
        <ScaleSection />
        <AppearanceSection />
        <Card className="mt-1">
          <Row
            icon="help-circle-outline"
            title={t("help.title")}
            onPress={() => navigation.navigate("Help")}
          />
          <CardSlice>
            <Row
              icon="information-outline"
              title={t("about.title")}
              onPress={() => navigation.navigate("About")}
            />
          </CardSlice>
        </Card>
      </ScrollingColumn>
    </Screen>
  );
}
