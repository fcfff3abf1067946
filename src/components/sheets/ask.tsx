import type { ReactNode } from "react";
import { View } from "react-native";
import { t } from "../../translations";
import { Button, type ButtonLook } from "../buttons/Button";
import { AppText } from "../text/AppText";
import { present } from "./present";
import { Sheet } from "./Sheet";

interface Question<T> {
  title: string;
  /** What the question is about, drawn under the title. It may answer too. */
  subject?: (answer: (value: T) => void) => ReactNode;
  body?: string;
  choices?: { label: string; value: T; look?: ButtonLook }[];
  /** The words for leaving things as they are. */
  cancel?: string;
}

/** Asks in a sheet. Resolves with the chosen value, or undefined on cancel. */
export function ask<const T>({ title, subject, body, choices = [], cancel }: Question<T>) {
  return present<T>((close) => (
    <Sheet title={title} onDismiss={close}>
      {subject?.(close)}
      {body ? <AppText color="muted">{body}</AppText> : null}
      <View className="mt-1 gap-2">
        {choices.map(({ label, value, look }) => (
          <Button key={label} label={label} look={look} onPress={() => close(value)} />
        ))}
        <Button label={cancel ?? t("common.cancel")} look="second" onPress={() => close()} />
      </View>
    </Sheet>
  ));
}
