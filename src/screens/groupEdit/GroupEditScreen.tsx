import { useWatch } from "react-hook-form";
import { View } from "react-native";
import { Suggestion } from "../../components/buttons/Suggestion";
import { GroupHeading } from "../../components/headings/GroupHeading";
import { saveGroup } from "../../domain/edits/groups";
import { groupForm } from "../../domain/validation/forms";
import { usePlan, usePlanStore } from "../../provider/usePlan";
import { t } from "../../translations";
import type { ScreenProps } from "../navigation";
import { askToDeleteGroup } from "../../features/editing/deleting";
import { FormScreen } from "../../features/forms/FormScreen";
import { FormText } from "../../features/forms/FormText";
import { Preview } from "../../features/forms/Preview";
import { useRecordForm } from "../../features/forms/useRecordForm";
import { useStoredRecord } from "../../features/forms/useStoredRecord";
import { groupHours } from "../../features/wording/summaries";

const USUAL_NAMES = ["group.core", "group.major", "group.electives"] as const;

export function GroupEditScreen({ route }: ScreenProps<"GroupEdit">) {
  const store = usePlanStore();
  const stored = useStoredRecord("groups", route.params.id);
  const figures = usePlan((state) => stored && state.statistics.groups.get(stored.id));
  const { form, fields, guard, submit, save, finish } = useRecordForm({
    schema: groupForm,
    initial: {
      name: stored?.name ?? "",
      requiredHours: String(stored?.requiredHours ?? ""),
      isMenu: stored?.isMenu ?? false,
    },
  });
  const [name, typedHours] = useWatch({ control: form.control, name: ["name", "requiredHours"] });
  const requiredHours = groupForm.shape.requiredHours.safeParse(typedHours).data;

  const onSave = submit(async (draft) => {
    if (await save(saveGroup(draft, stored?.id), draft.name)) finish();
  });

  function takeName(usual: string) {
    form.setValue("name", usual, { shouldDirty: true, shouldValidate: true });
    fields.inputs.get("requiredHours")?.focus();
  }

  return (
    <FormScreen
      title={t(stored ? "group.editTitle" : "group.newTitle")}
      guard={guard}
      onSave={onSave}
      onDelete={stored && (async () => (await askToDeleteGroup(store, stored)) && finish())}
    >
      <Preview label={t("group.preview")}>
        <GroupHeading
          name={name.trim() || t("group.unnamed")}
          {...groupHours(requiredHours, figures)}
        />
      </Preview>
      <FormText
        of={fields}
        name="name"
        label={t("group.name")}
        autoFocus={!stored}
        next="requiredHours"
      />
      {name === "" && (
        <View className="flex-row flex-wrap gap-2">
          {USUAL_NAMES.map((usual) => (
            <Suggestion key={usual} label={t(usual)} onPress={() => takeName(t(usual))} />
          ))}
        </View>
      )}
      <FormText
        of={fields}
        name="requiredHours"
        label={t("group.requiredHours")}
        hint={t("group.requiredHint")}
        inputMode="decimal"
        onSubmitEditing={onSave}
      />
    </FormScreen>
  );
}
