import { useEffect, type ReactNode, type Ref } from "react";
import { View } from "react-native";
import { announce } from "../access/announce";
import { Icon } from "../icons/Icon";
import { AppText } from "../text/AppText";

export interface FieldWords {
  label: string;
  hint?: string;
  error?: string;
}

interface Props extends FieldWords {
  /** For the hint or error, so that the field can point to it. */
  noteId?: string;
  ref: Ref<View>;
  children: ReactNode;
}

/** A field's label above it, and its error or hint below. */
export function FieldFrame({ label, hint, error, noteId, ref, children }: Props) {
  useEffect(() => {
    if (error) announce(error);
  }, [error]);

  return (
    <View ref={ref} collapsable={false} className="gap-1">
      <AppText aria-hidden variant="label" color="muted" className="px-0.5">
        {label}
      </AppText>
      {children}
      {error ? (
        <View id={noteId} role="alert" className="flex-row gap-1 px-0.5">
          <Icon name="alert-circle" color="accent" size={18} />
          <AppText variant="label" color="accent" className="flex-1">
            {error}
          </AppText>
        </View>
      ) : hint ? (
        <AppText id={noteId} variant="small" color="muted" className="px-0.5">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}
