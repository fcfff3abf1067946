import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { useNavigation } from "@react-navigation/native";
import { useRef, useState } from "react";
import {
  useForm,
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
import { editAskingAboutRetakes } from "../editing/retakeQuestions";
import { reportNotSaved, reportSaved } from "../editing/runEdit";
import { useLeaveGuard } from "./useLeaveGuard";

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
  const form = useForm<Typed, unknown, Draft>({
    resolver: standardSchemaResolver(setup.schema),
    defaultValues: setup.initial,
  });
  const [fields] = useState<TextFields<Typed, Draft>>({ control: form.control, inputs: new Map() });
  const saving = useRef<Promise<unknown>>(undefined);
  const finished = useRef(false);
  const attemptsToLeave = useRef(0);

  // The form's own isSubmitting ends when it is cleared for another record.
  const [isSaving, setIsSaving] = useState(false);

  useLeaveGuard(form.formState.isDirty || isSaving, async (askToDiscard) => {
    if (finished.current) return true;
    // A write can't be called back, so nothing is offered for discarding until its end is known.
    const attempt = ++attemptsToLeave.current;
    await saving.current;
    if (finished.current || attempt !== attemptsToLeave.current) return false;
    const isChanged = (name: string) => form.getFieldState(name as Path<Typed>).isDirty;
    return !Object.keys(form.getValues()).some(isChanged) || askToDiscard();
  });

  function reportNotAccepted(error: unknown) {
    const field = error instanceof RefusedError && setup.fieldFor?.[error.refusal.refused];
    if (field)
      form.setError(field, { type: REFUSED, message: causeOf(error) }, { shouldFocus: true });
    else reportNotSaved(error);
  }

  return {
    form,
    fields,

    /** A button's handler: validates, and does nothing while an earlier save is being written. */
    submit: (onValid: (draft: Draft) => Promise<void>) => async () => {
      if (saving.current || finished.current) return;
      setIsSaving(true);
      saving.current = form
        .handleSubmit(onValid)()
        .finally(() => {
          saving.current = undefined;
          if (!finished.current) setIsSaving(false);
        });
      await saving.current;
    },

    /** Whether the edit was saved. If not, the student knows why. */
    async save(edit: Edit, name: string, retakeAnswers?: boolean[]): Promise<boolean> {
      const saved = !!(await editAskingAboutRetakes(store, edit, retakeAnswers).catch(
        reportNotAccepted,
      ));
      if (saved) reportSaved(t("form.saved", { name }));
      return saved;
    },

    /** Leaves without asking, now that nothing can be lost. */
    finish(leave = () => navigation.goBack()) {
      finished.current = true;
      leave();
    },
  };
}
