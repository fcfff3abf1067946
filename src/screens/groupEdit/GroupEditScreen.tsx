import { useWatch } from "react-hook-form";
import { View } from "react-native";
import { Suggestion } from "../../components/buttons/Suggestion";
import { Card } from "../../components/cards/Card";
import { SwitchRow } from "../../components/fields/SwitchRow";
import { saveGroup } from "../../domain/edits/groups";
import { groupForm } from "../../domain/validation/forms";
import { usePlanStore } from "../../provider/usePlan";
import { t } from "../../translations";
import type { ScreenProps } from "../navigation";
import { GroupPreview } from "./GroupPreview";
import { askToDeleteGroup } from "../../features/editing/deleting";
import { FormScreen } from "../../features/forms/FormScreen";
import { FormText } from "../../features/forms/FormText";
import { useChoice } from "../../features/forms/useChoice";
import { useRecordForm } from "../../features/forms/useRecordForm";
import { useStoredRecord } from "../../features/forms/useStoredRecord";

const USUAL_NAMES = ["group.core", "group.major", "group.electives"] as const;

export function GroupEditScreen({ route, navigation }: ScreenProps<"GroupEdit">) {
  const store = usePlanStore();
  const stored = useStoredRecord("groups", route.params.id);
  const { form, fields, submit, save, finish } = useRecordForm({
    schema: groupForm,
    initial: {
      name: stored?.name ?? "",
      requiredHours: String(stored?.requiredHours ?? ""),
      isMenu: stored?.isMenu ?? false,
    },
  });
  const [name, typedHours] = useWatch({ control: form.control, name: ["name", "requiredHours"] });
  const menu = useChoice(form, "isMenu");
  const requiredHours = groupForm.shape.requiredHours.safeParse(typedHours).data;

  const onSave = submit(async (draft) => {
    if (!(await save(saveGroup(draft, stored?.id), draft.name))) return;
    if (stored) return finish();
    const reveal = store.getState().plan.groups.at(-1)?.id;
    finish(() => navigation.popTo("Tabs", { screen: "Plan", params: { reveal } }));
  });

  function turnMenu(on: boolean) {
    menu.onChange(on);
    // A menu's need for hours shows under that field.
    if (form.formState.isSubmitted) void form.trigger("requiredHours");
  }

  function takeName(usual: string) {
    form.setValue("name", usual, { shouldDirty: true, shouldValidate: true });
    fields.inputs.get("requiredHours")?.focus();
  }

  return (
    <FormScreen
      title={t(stored ? "group.editTitle" : "group.newTitle")}
      onSave={onSave}
      onDelete={stored && (async () => (await askToDeleteGroup(store, stored)) && finish())}
    >
      <GroupPreview
        id={stored?.id}
        name={name}
        requiredHours={requiredHours ?? null}
        isMenu={!!menu.value}
      />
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
      <Card className="mt-1">
        <SwitchRow
          label={t("menu.switch")}
          detail={t("menu.switchDetail")}
          value={!!menu.value}
          onChange={turnMenu}
        />
      </Card>
    </FormScreen>
  );
}
