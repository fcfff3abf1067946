import {
  useWatch,
  type FieldPathValue,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from "react-hook-form";

/** Binds a picker or a switch. It has no error or focus to track, so it needs no controller. */
export function useChoice<Typed extends FieldValues, Draft, Name extends Path<Typed>>(
  form: Pick<UseFormReturn<Typed, unknown, Draft>, "control" | "setValue">,
  name: Name,
) {
  return {
    value: useWatch({ control: form.control, name }),
    onChange: (value: FieldPathValue<Typed, Name>) =>
      form.setValue(name, value, { shouldDirty: true }),
  };
}
