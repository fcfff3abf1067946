import { useNavigation, usePreventRemove } from "@react-navigation/native";
import type { RefObject } from "react";
import { useForm, type FieldValues, type UseFormProps } from "react-hook-form";
import { confirm } from "../../components/sheets/confirm";
import { t } from "../../translations";

interface Props<Typed extends FieldValues, Draft> {
  formControl: UseFormProps<Typed, unknown, Draft>["formControl"];
  finished: RefObject<boolean>;
}

/** Asks before a changed form is left. It holds the form's state, so that the screen need not redraw. */
export function LeaveGuard<Typed extends FieldValues, Draft>(props: Props<Typed, Draft>) {
  const { formControl, finished } = props;
  const navigation = useNavigation();

  usePreventRemove(useForm({ formControl }).formState.isDirty, async ({ data }) => {
    const mayLeave =
      finished.current ||
      (await confirm({
        title: t("form.leaveTitle"),
        body: t("form.leaveBody"),
        action: t("form.discard"),
        cancel: t("form.keepEditing"),
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });

  return null;
}
