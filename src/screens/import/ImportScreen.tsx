import { useRef, useState } from "react";
import { Button } from "../../components/buttons/Button";
import { useOneAtATime } from "../../components/buttons/useOneAtATime";
import { FormScroll } from "../../components/fields/FormScroll";
import { StackedScreen } from "../../components/layout/Screen";
import { SideBySide } from "../../components/layout/SideBySide";
import { confirm } from "../../components/sheets/confirm";
import { UnreadableListError } from "../../domain/import/reading/listedCourses";
import { readListFor } from "../../domain/import/review";
import { restoreFromText } from "../../features/backup/restoreFlow";
import { useLeaveGuard } from "../../features/forms/useLeaveGuard";
import { usePlanStore } from "../../provider/usePlan";
import { t } from "../../translations";
import type { ScreenProps } from "../navigation";
import { ActionBar } from "./ActionBar";
import { ListField } from "./text/ListField";
import { combine, explainUnreadable, fromClipboard, fromFile } from "./text/sources";
import { StepsCard } from "./text/StepsCard";

const SOURCES = { paste: fromClipboard, file: fromFile };

export function ImportScreen({ navigation }: ScreenProps<"Import">) {
  const store = usePlanStore();
  const [text, setText] = useState("");
  const [running, run] = useOneAtATime<keyof typeof SOURCES>();
  const restored = useRef(false);
  // It is left from under the review only once the courses are saved.
  useLeaveGuard(
    text.trim() !== "",
    async (askToDiscard) => restored.current || !navigation.isFocused() || askToDiscard(),
  );

  async function refuse(refused: string, error: unknown) {
    const isBackup = error instanceof UnreadableListError && error.refusal === "backup";
    if (!isBackup) return explainUnreadable(error);
    const isWanted = await confirm({
      title: t("importing.backupTitle"),
      body: t("importing.refusal.backup"),
      action: t("importing.toRestore"),
    });
    restored.current = isWanted && (await restoreFromText(store, refused));
    if (restored.current) navigation.popTo("Tabs", { screen: "Me" });
  }

  /** The courses in a text. Where there are none, the student is told why. */
  function read(source: string) {
    try {
      return readListFor(store.getState().plan, source);
    } catch (error) {
      return void refuse(source, error);
    }
  }

  const bring = (source: keyof typeof SOURCES) =>
    run(source, async () => {
      const brought = await SOURCES[source](store.services);
      if (brought !== undefined && read(brought)) setText(await combine(text, brought));
    });

  function review() {
    const list = read(text);
    if (list) navigation.navigate("ImportReview", { list });
  }

  return (
    <StackedScreen title={t("importing.title")} onBack={navigation.goBack}>
      <FormScroll>
        <StepsCard />
        <SideBySide>
          <Button
            label={t("importing.paste")}
            icon="content-paste"
            look="gold"
            onPress={() => bring("paste")}
            className="grow"
          />
          <Button
            label={t("importing.chooseFile")}
            icon="file-document-outline"
            look="second"
            busy={running === "file"}
            onPress={() => bring("file")}
            className="grow"
          />
        </SideBySide>
        <ListField text={text} onChange={setText} />
      </FormScroll>
      <ActionBar label={t("importing.review")} onPress={review} />
    </StackedScreen>
  );
}
