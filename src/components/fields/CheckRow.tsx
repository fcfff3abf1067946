import { Tappable } from "../buttons/Tappable";
import { Icon } from "../icons/Icon";
import { RowText } from "../rows/RowText";

const MARKS = {
  checkbox: { on: "checkbox-marked", off: "checkbox-blank-outline" },
  radio: { on: "radiobox-marked", off: "radiobox-blank" },
} as const;

interface MarkProps {
  checked: boolean;
  role?: keyof typeof MARKS;
}

/** The mark alone, for a control that lays itself out. */
export function Checkbox({ checked, role = "checkbox" }: MarkProps) {
  return (
    <Icon
      name={MARKS[role][checked ? "on" : "off"]}
      color={checked ? "accent" : "steel"}
      size={28}
    />
  );
}

interface Props extends MarkProps {
  title: string;
  detail?: string;
  onPress: () => void;
}

export function CheckRow({ title, detail, checked, role = "checkbox", onPress }: Props) {
  return (
    <Tappable
      role={role}
      aria-label={detail ? `${title}, ${detail}` : title}
      aria-checked={checked}
      onPress={onPress}
      className="min-h-row flex-row items-center gap-3 rounded-card px-gutter py-2 active:opacity-60"
    >
      <RowText title={title} detail={detail} />
      <Checkbox checked={checked} role={role} />
    </Tappable>
  );
}
