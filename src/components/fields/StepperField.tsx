import { readTypedNumber } from "../../domain/validation/typedNumber";
import { announce } from "../access/announce";
import { Tappable } from "../buttons/Tappable";
import { Icon } from "../icons/Icon";
import { TextField, type TextFieldProps } from "./TextField";

export interface Stepping {
  least: number;
  most: number;
  step: number;
  /** What either button gives where the field holds no number. */
  start: number;
  /** Spoken names of the two buttons. */
  down: string;
  up: string;
}

/** A number that can be typed as well as stepped. */
export function StepperField({ stepping, ...field }: TextFieldProps & { stepping: Stepping }) {
  const { least, most, step, start, down, up } = stepping;

  function move(direction: 1 | -1) {
    const steps = (readTypedNumber(field.value ?? "") ?? NaN) / step;
    const next = ((direction > 0 ? Math.floor(steps) : Math.ceil(steps)) + direction) * step;
    const text = String(Number.isNaN(next) ? start : Math.min(most, Math.max(least, next)));
    field.onChangeText?.(text);
    announce(text);
  }

  const button = (direction: 1 | -1) => (
    <Tappable
      repeats
      role="button"
      aria-label={direction > 0 ? up : down}
      onPress={() => move(direction)}
      className="w-touch items-center justify-center rounded-field active:opacity-40"
    >
      <Icon name={direction > 0 ? "plus" : "minus"} />
    </Tappable>
  );

  return (
    <TextField
      inputMode={Number.isInteger(step) ? "numeric" : "decimal"}
      selectTextOnFocus
      ends={[button(-1), button(1)]}
      {...field}
    />
  );
}
