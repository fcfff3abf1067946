import { Icon, type IconName } from "../icons/Icon";
import { ButtonBase } from "./ButtonBase";

interface Props {
  /** Spoken, since the button shows only its icon. */
  label: string;
  icon: IconName;
  onPress: () => void;
  main?: boolean;
}

export function RoundButton({ label, icon, onPress, main }: Props) {
  return (
    <ButtonBase
      aria-label={label}
      onPress={onPress}
      className="h-round w-round rounded-full"
      face={`items-center justify-center rounded-full ${main ? "bg-brand" : "bg-card"}`}
    >
      <Icon name={icon} color={main ? "white" : "ink"} size={main ? 28 : 24} />
    </ButtonBase>
  );
}
