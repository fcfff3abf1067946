import { useState, type ReactNode } from "react";
import type { ZodMiniType } from "zod/mini";
import { Button } from "../../../components/buttons/Button";
import { StepperField, type Stepping } from "../../../components/fields/StepperField";
import { Sheet } from "../../../components/sheets/Sheet";
import { AppText } from "../../../components/text/AppText";
import type { BrokenRule } from "../../../domain/validation/fields";
import { typed } from "../../../domain/validation/forms";
import { t } from "../../../translations";

interface Props<T> {
  words: { title: string; body: string; label: string; action: string };
  field: ZodMiniType<T>;
  initial: number | undefined;
  stepping: Stepping;
  onAnswer: (value: T) => void;
  /** A way to go on without a number. */
  otherwise?: { label: string; onPress: () => void };
  onDismiss: () => void;
  children?: ReactNode;
}

/** Asks for one number, which can be stepped or typed. */
export function NumberSheet<T>(props: Props<T>) {
  const { words, field, initial, stepping, onAnswer, otherwise, onDismiss, children } = props;
  const [text, setText] = useState(String(initial ?? ""));
  const [tried, setTried] = useState(false);
  const read = typed(field).safeParse(text);
  const broken = read.error?.issues[0]?.message as BrokenRule | undefined;
  const submit = () => (read.success ? onAnswer(read.data) : setTried(true));

  return (
    <Sheet title={words.title} onDismiss={onDismiss}>
      <AppText color="muted">{words.body}</AppText>
      {children}
      <StepperField
        label={words.label}
        error={tried && broken ? t(`rule.${broken}`) : undefined}
        stepping={stepping}
        value={text}
        onChangeText={setText}
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      <Button label={words.action} onPress={submit} />
      <Button
        look="second"
        {...(otherwise ?? { label: t("common.cancel"), onPress: () => onDismiss() })}
      />
    </Sheet>
  );
}
