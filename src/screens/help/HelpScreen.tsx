import { View } from "react-native";
import { Card } from "../../components/cards/Card";
import { StackedScreen } from "../../components/layout/Screen";
import { ScrollingColumn } from "../../components/layout/ScrollingColumn";
import { SectionTitle } from "../../components/layout/SectionTitle";
import { CardSlice } from "../../components/rows/CardSlice";
import { AppText } from "../../components/text/AppText";
import { t } from "../../translations";
import type { ScreenProps } from "../navigation";
import { Illustration, TOPICS } from "./Illustration";
import { Question } from "./Question";
import { WorkedGpa } from "./WorkedGpa";

const FIGURES = ["gpa", "transfer", "completed", "completion", "grades"] as const;
const QUESTIONS = ["lastDigit", "retakes", "passFail", "twoGroups", "choice", "newPhone"] as const;

export function HelpScreen({ navigation }: ScreenProps<"Help">) {
  return (
    <StackedScreen title={t("help.title")} onBack={navigation.goBack}>
      <ScrollingColumn>
        {TOPICS.map((topic) => (
          <Card key={topic} className="gap-3 p-gutter">
            <AppText variant="section" level={2}>
              {t(`help.topic.${topic}.title`)}
            </AppText>
            <Illustration topic={topic} />
            <AppText color="muted">{t(`help.topic.${topic}.body`)}</AppText>
          </Card>
        ))}

        <View>
          <SectionTitle title={t("help.figures")} />
          <WorkedGpa />
        </View>
        <Card>
          {FIGURES.map((figure, at) => (
            <CardSlice key={figure} first={at === 0}>
              <View className="gap-0.5 px-gutter py-3">
                <AppText variant="strong" level={3}>
                  {t(`help.figure.${figure}.title`)}
                </AppText>
                <AppText color="muted">{t(`help.figure.${figure}.body`)}</AppText>
              </View>
            </CardSlice>
          ))}
        </Card>

        <View>
          <SectionTitle title={t("help.questions")} />
          <Card>
            {QUESTIONS.map((question, at) => (
              <CardSlice key={question} first={at === 0}>
                <Question
                  question={t(`help.question.${question}.title`)}
                  answer={t(`help.question.${question}.body`)}
                />
              </CardSlice>
            ))}
          </Card>
        </View>
      </ScrollingColumn>
    </StackedScreen>
  );
}
