import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { useNavigation } from "@react-navigation/native";
import { useRef, useState } from "react";
import {
  createFormControl,
  type Control,
  type DefaultValues,
  type FieldValues,
  type Path,
} from "react-hook-form";
import type { TextInput } from "react-native";
import type { ZodMiniType } from "zod/mini";
import type { Edit, Refusal } from "../../domain/edits/edit";
import { RefusedError } from "../../provider/errors";
import { usePlanStore } from "../../provider/usePlan";
import { t } from "../../translations";
import { causeOf } from "../editing/causes";
import { reportNotSaved, reportSaved } from "../editing/runEdit";
import { LeaveGuard } from "./LeaveGuard";

/** The type of a field error whose message is already in words. */
export const REFUSED = "refused";

export interface TextFields<Typed extends FieldValues, Draft> {
  control: Control<Typed, unknown, Draft>;
  /** For moving the focus at once. The form's own setFocus waits a tick, and loses fast typing. */
  inputs: Map<Path<Typed>, TextInput | null>;
}

interface Setup<Typed extends FieldValues, Draft> {
  schema: ZodMiniType<Draft, Typed>;
  initial: DefaultValues<NoInfer<Typed>>;
  /** The refusals that belong under a field. */
  fieldFor?: Partial<Record<Refusal["refused"], Path<NoInfer<Typed>>>>;
}

/** What all the forms share: validation, saving once, and asking before changes are lost. */
export function useRecordForm<Typed extends FieldValues, Draft>(setup: Setup<Typed, Draft>) {
  const store = usePlanStore();
  const navigation = useNavigation();
  const [form] = useState(() =>
    createFormControl<Typed, unknown, Draft>({
      resolver: standardSchemaResolver(setup.schema),
      defaultValues: setup.initial,
    }),
  );
  const [fields] = useState<TextFields<Typed, Draft>>({ control: form.control, inputs: new Map() });
  const saving = useRef(false);
  const finished = useRef(false);

  return {
    form,
    fields,
    guard: <LeaveGuard formControl={form.formControl} finished={finished} />,

    /** A button's handler: validates, and ignores a second tap. */
    submit: (onValid: (draft: Draft) => Promise<void>) => async () => {
      if (saving.current || finished.current) return;
      saving.current = true;
      await form
        .handleSubmit(onValid)()
        .finally(() => (saving.current = false));
    },

    /** Whether the edit was saved. If not, the student has been told, and the form is as it was. */
    async save(edit: Edit, name: string): Promise<boolean> {
      try {
        await store.edit(edit);
      } catch (error) {
        const field = error instanceof RefusedError && setup.fieldFor?.[error.refusal.refused];
        if (!field) reportNotSaved(error);
        else
          form.setError(field, { type: REFUSED, message: causeOf(error) }, { shouldFocus: true });
        return false;
      }
      reportSaved(t("form.saved", { name }));
      return true;
    },

    /** Leaves without asking, now that nothing can be lost. */
    finish(leave = () => navigation.goBack()) {
      finished.current = true;
      leave();
    },
  };
}
