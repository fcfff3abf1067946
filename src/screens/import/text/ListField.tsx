import { useWindowDimensions } from "react-native";
import { TextField } from "../../../components/fields/TextField";
import { usePalette } from "../../../theme/PaletteScope";
import { t } from "../../../translations";

/** A phone lays out all of a field's text at each key, so only the start of a longer one is shown. */
const EDITABLE_LENGTH = 30_000;
const START_LENGTH = 1000;

/** Of the window's height. The whole field then fits above a keyboard. */
const SHARE = 0.34;

export function ListField({ text, onChange }: { text: string; onChange: (text: string) => void }) {
  const editable = text.length <= EDITABLE_LENGTH;
  return (
    <TextField
      label={t("importing.field")}
      hint={editable ? undefined : t("importing.tooLongToEdit")}
      placeholder={t("importing.example")}
      placeholderTextColor={usePalette().muted}
      multiline
      autoCorrect={false}
      spellCheck={false}
      readOnly={!editable}
      value={editable ? text : text.slice(0, START_LENGTH)}
      onChangeText={onChange}
      style={{ height: useWindowDimensions().height * SHARE }}
    />
  );
}
