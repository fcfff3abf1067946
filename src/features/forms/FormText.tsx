import { useMemo } from "react";
import { useController, type FieldError, type FieldValues, type Path } from "react-hook-form";
import { StepperField, type Stepping } from "../../components/fields/StepperField";
import { TextField, type TextFieldProps } from "../../components/fields/TextField";
import type { BrokenRule } from "../../domain/validation/fields";
import { t } from "../../translations";
import { REFUSED, type TextFields } from "./useRecordForm";

interface Props<Typed extends FieldValues, Draft> extends TextFieldProps {
  of: TextFields<Typed, Draft>;
  name: Path<Typed>;
  /** The field that the keyboard's Next leads to. */
  next?: Path<Typed>;
  stepping?: Stepping;
}

const inWords = ({ type, message }: FieldError) =>
  type === REFUSED ? message : t(`rule.${message as BrokenRule}`);

/** A text field of a form. */
export function FormText<Typed extends FieldValues, Draft>(props: Props<Typed, Draft>) {
  const { field, fieldState } = useController({ control: props.of.control, name: props.name });
  const error = fieldState.error && inWords(fieldState.error);

  // Each validation wakes every field. Only one with a new value or error is drawn again.
  return useMemo(() => {
    const { of, name, next, stepping, ...rest } = props;
    const bound: TextFieldProps = {
      ...rest,
      ref(input) {
        field.ref(input);
        of.inputs.set(name, input);
      },
      onNext: next && (() => of.inputs.get(next)?.focus()),
      value: field.value,
      onChangeText: field.onChange,
      error,
    };
    return stepping ? <StepperField stepping={stepping} {...bound} /> : <TextField {...bound} />;
  }, [props, field, error]);
}
