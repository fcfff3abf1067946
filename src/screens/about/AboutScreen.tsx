import { View } from "react-native";
import app from "../../../app.json";
import { Mark } from "../../components/drawings/Mark";
import { CardSections } from "../../components/layout/CardSections";
import { StackedScreen } from "../../components/layout/Screen";
import { Row } from "../../components/rows/Row";
import { AppText } from "../../components/text/AppText";
import { FittedText } from "../../components/text/FittedText";
import { t } from "../../translations";
import type { ScreenProps } from "../navigation";
import { dotted } from "../../features/wording/wording";
import licenses from "./licenses.json";

function Banner() {
  return (
    <View className="gap-3 rounded-card bg-brand p-5">
      <View className="flex-row items-center gap-3">
        <Mark size={72} onBrand />
        <View className="flex-1">
          <FittedText variant="title" color="white" most={1.15}>
            {t("appName")}
          </FittedText>
          <AppText variant="strong" color="white">
            {t("about.version", { version: app.expo.version })}
          </AppText>
        </View>
      </View>
      <AppText color="white">{t("about.promise")}</AppText>
    </View>
  );
}

export function AboutScreen({ navigation }: ScreenProps<"About">) {
  const sections = (["fonts", "libraries"] as const).map((kind) => ({
    title: t(`about.${kind}`),
    data: licenses[kind].map((work) => ({ ...work, key: work.name })),
  }));
  return (
    <StackedScreen title={t("about.title")} onBack={navigation.goBack}>
      <CardSections
        top={<Banner />}
        sections={sections}
        renderRow={({ name, version, license, holder }) => (
          <Row title={name} detail={dotted(version, license, holder)} />
        )}
      />
    </StackedScreen>
  );
}
