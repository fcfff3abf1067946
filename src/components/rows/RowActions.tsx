import { useState } from "react";
import type { AccessibilityActionEvent } from "react-native";
import { t } from "../../translations";
import { Tappable } from "../buttons/Tappable";
import { Icon } from "../icons/Icon";
import { ask } from "../sheets/ask";

export const ACTION_WORDS = {
  moveUp: "common.moveUp",
  moveDown: "common.moveDown",
  moveEarlier: "courseList.moveEarlier",
  moveLater: "courseList.moveLater",
  edit: "common.edit",
  remove: "courseList.remove",
  delete: "common.delete",
} as const;

/** What a swipe or a drag does, for those who make neither. */
export type RowActions = Partial<Record<keyof typeof ACTION_WORDS, () => void>>;

const namesIn = (actions: RowActions) => Object.keys(actions) as (keyof RowActions)[];

/** Props that put the actions in a phone screen reader's own menu. */
export const screenReaderActions = (actions: RowActions) => ({
  accessibilityActions: namesIn(actions).map((name) => ({ name, label: t(ACTION_WORDS[name]) })),
  onAccessibilityAction: ({ nativeEvent }: AccessibilityActionEvent) =>
    actions[nativeEvent.actionName as keyof RowActions]?.(),
});

/** The same actions for a keyboard: a button that shows only while it has the focus. */
export function RowActionsButton({ title, actions }: { title: string; actions: RowActions }) {
  const [focused, setFocused] = useState(false);

  async function choose() {
    const choices = namesIn(actions).map((name) => ({
      label: t(ACTION_WORDS[name]),
      value: name,
      look: name === "delete" ? ("danger" as const) : ("second" as const),
    }));
    const chosen = await ask({ title, choices });
    if (chosen) actions[chosen]?.();
  }

  return (
    <Tappable
      role="button"
      aria-label={t("common.actionsFor", { title })}
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      onPress={choose}
      className={`absolute right-gutter top-1 items-center justify-center rounded-chip ${focused ? "h-12 w-12 bg-tint" : "h-px w-px opacity-0"}`}
    >
      {focused && <Icon name="dots-horizontal" />}
    </Tappable>
  );
}
