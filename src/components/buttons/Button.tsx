import { ActivityIndicator } from "react-native";
import type { ColorName } from "../../theme/colors";
import { usePalette } from "../../theme/PaletteScope";
import { Icon, type IconName } from "../icons/Icon";
import { useIsBehindSheet } from "../sheets/present";
import { AppText } from "../text/AppText";
import { ButtonBase } from "./ButtonBase";

const LOOKS = {
  main: { face: "bg-brand", text: "white" },
  second: { face: "bg-tint", text: "ink" },
  danger: { face: "border-2 border-accent", text: "accent" },
  quiet: { face: "", text: "accent" },
  gold: { face: "bg-gold", text: "navy" },
  onDeep: { face: "bg-shade", text: "white" },
} satisfies Record<string, { face: string; text: ColorName }>;

export type ButtonLook = keyof typeof LOOKS;

/** It rests behind a sheet, where the work is waiting for the student. */
function Spinner({ color }: { color: ColorName }) {
  const palette = usePalette();
  const covered = useIsBehindSheet();
  return covered ? null : <ActivityIndicator aria-hidden color={palette[color]} />;
}

interface Props {
  label: string;
  onPress: () => void;
  look?: ButtonLook;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  look = "main",
  icon,
  busy,
  disabled,
  className = "",
}: Props) {
  const { face, text } = LOOKS[look];
  return (
    <ButtonBase
      aria-label={label}
      aria-busy={busy}
      disabled={disabled}
      onPress={busy ? undefined : onPress}
      className={`rounded-button ${className}`}
      face={`min-h-control flex-row items-center justify-center gap-2 rounded-button px-3.5 py-2 ${face} ${disabled ? "opacity-40" : ""}`}
    >
      {busy && <Spinner color={text} />}
      {icon && !busy && <Icon name={icon} color={text} />}
      <AppText variant="action" color={text} className="shrink text-center">
        {label}
      </AppText>
    </ButtonBase>
  );
}
