import { useId, useState, type ReactNode, type Ref } from "react";
import { TextInput, View, type TextInputProps } from "react-native";
import { usePalette } from "../../theme/PaletteScope";
import { useHasRoom } from "../../theme/useColumn";
import { useIsBehindSheet } from "../sheets/present";
import { FieldFrame, type FieldWords } from "./FieldFrame";
import { useRevealed } from "./FormScroll";

export interface TextFieldProps extends FieldWords, TextInputProps {
  ref?: Ref<TextInput>;
  /** Makes the keyboard's return key read Next, and do this. */
  onNext?: () => void;
  /** Controls at both ends, with the value as a figure between them. */
  ends?: [ReactNode, ReactNode];
}

export function TextField({ label, hint, error, onNext, ends, ...input }: TextFieldProps) {
  const palette = usePalette();
  const noteId = useId();
  const [frame, reveal] = useRevealed();
  const [focused, setFocused] = useState(false);
  const covered = useIsBehindSheet();
  // Sizes without a line height, which on iOS pushes a field's text off its centre.
  const figure = useHasRoom(320) ? "text-[1.375rem]" : "text-[1.0625rem]";
  const type = ends ? `px-0 font-display ${figure}` : "px-3.5 py-3 font-body text-[1rem]";

  return (
    <FieldFrame ref={frame} label={label} hint={hint} error={error} noteId={noteId}>
      <View className="min-h-control flex-row rounded-field border border-steel bg-card">
        {(focused || !!error) && (
          <View
            className={`absolute -inset-px rounded-field ${focused && error ? "border-[3px]" : "border-2"} ${error ? "border-accent" : "border-ink"}`}
          />
        )}
        {ends?.[0]}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          aria-describedby={error || hint ? noteId : undefined}
          accessibilityHint={error ?? hint}
          cursorColor={palette.ink}
          autoComplete="off"
          // Under a sheet, neither a hardware keyboard nor a stopped swipe back can focus it.
          readOnly={covered}
          // Without a hint, iOS's number pads have no such key.
          enterKeyHint={input.multiline ? undefined : "done"}
          {...(onNext && {
            enterKeyHint: "next",
            submitBehavior: "submit",
            // What a browser reads in its place.
            blurOnSubmit: false,
            onSubmitEditing: onNext,
          })}
          {...input}
          onFocus={() => {
            setFocused(true);
            reveal();
          }}
          onBlur={() => setFocused(false)}
          className={`relative w-0 flex-1 text-ink ${type} ${input.multiline ? "min-h-21" : ""}`}
          style={[
            { textAlign: ends && "center", verticalAlign: input.multiline ? "top" : "middle" },
            input.style,
          ]}
        />
        {ends?.[1]}
      </View>
    </FieldFrame>
  );
}
