import { useState } from "react";
import { Pressable, type AccessibilityActionEvent } from "react-native";
import { t } from "../../translations";
import { Icon } from "../icons/Icon";
import { ask } from "../sheets/ask";

/** What a swipe or a drag does, for those who make neither. */
export type RowActions = Partial<Record<"moveUp" | "moveDown" | "edit" | "delete", () => void>>;

const namesIn = (actions: RowActions) => Object.keys(actions) as (keyof RowActions)[];

/** Props that put the actions in a phone screen reader's own menu. */
export const screenReaderActions = (actions: RowActions) => ({
  accessibilityActions: namesIn(actions).map((name) => ({ name, label: t(`common.${name}`) })),
  onAccessibilityAction: ({ nativeEvent }: AccessibilityActionEvent) =>
    actions[nativeEvent.actionName as keyof RowActions]?.(),
});

/** The same actions for a keyboard: a button that shows only while it has the focus. */
export function RowActionsButton({ title, actions }: { title: string; actions: RowActions }) {
  const [focused, setFocused] = useState(false);

  async function choose() {
    const choices = namesIn(actions).map((name) => ({
      label: t(`common.${name}`),
      value: name,
      look: name === "delete" ? ("danger" as const) : ("second" as const),
    }));
    const chosen = await ask({ title, choices });
    if (chosen) actions[chosen]?.();
  }

  return (
    <Pressable
      role="button"
      aria-label={t("common.actionsFor", { title })}
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      onPress={choose}
      className={`absolute right-gutter top-1 items-center justify-center rounded-chip ${focused ? "h-12 w-12 bg-tint" : "h-px w-px opacity-0"}`}
    >
      {focused && <Icon name="dots-horizontal" />}
    </Pressable>
  );
}
