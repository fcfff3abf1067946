import { memo } from "react";
import { View } from "react-native";
import { LinkButton } from "../../components/buttons/LinkButton";
import { SectionTitle } from "../../components/layout/SectionTitle";
import type { Course } from "../../domain/records";
import { t } from "../../translations";
import type { TrialActions } from "./useTrial";

interface Props {
  name: string;
  courses: Course[];
  anyTried: boolean;
  actions: TrialActions;
}

export const TermHeading = memo(function TermHeading({ name, courses, anyTried, actions }: Props) {
  return (
    <View className="pb-0.5 pt-2">
      <SectionTitle
        title={name}
        action={
          <LinkButton
            label={t(anyTried ? "whatIf.clear" : "whatIf.tryAll")}
            spoken={t(anyTried ? "whatIf.spokenClear" : "whatIf.spokenTryAll", { name })}
            onPress={() => (anyTried ? actions.clear(courses) : actions.askGrade(courses, name))}
            className="min-w-touch justify-end"
          />
        }
      />
    </View>
  );
});
