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
  const { of, name, next, stepping, ...rest } = props;
  const { field, fieldState } = useController({ control: of.control, name });
  const bound: TextFieldProps = {
    ...rest,
    ref(input) {
      field.ref(input);
      of.inputs.set(name, input);
    },
    onNext: next && (() => of.inputs.get(next)?.focus()),
    value: field.value,
    onChangeText: field.onChange,
    error: fieldState.error && inWords(fieldState.error),
  };
  return stepping ? <StepperField stepping={stepping} {...bound} /> : <TextField {...bound} />;
}
