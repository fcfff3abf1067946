import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { confirm } from "../../components/sheets/confirm";
import { t } from "../../translations";
import { useUnloadGuard } from "./useUnloadGuard";

const askToDiscard = () =>
  confirm({
    title: t("form.leaveTitle"),
    body: t("form.leaveBody"),
    action: t("form.discard"),
    cancel: t("form.keepEditing"),
  });

/** Asks before a screen that holds unsaved work is left. `mayLeave` can decide without asking. */
export function useLeaveGuard(
  hasUnsavedWork: boolean,
  mayLeave = (ask: typeof askToDiscard) => ask(),
): void {
  const navigation = useNavigation();
  useUnloadGuard(hasUnsavedWork);
  usePreventRemove(hasUnsavedWork, async ({ data }) => {
    if (await mayLeave(askToDiscard)) navigation.dispatch(data.action);
  });
}
