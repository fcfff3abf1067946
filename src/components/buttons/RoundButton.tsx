import { Icon, type IconName } from "../icons/Icon";
import { Giving } from "./Giving";

interface Props {
  /** Spoken, since the button shows only its icon. */
  label: string;
  icon: IconName;
  onPress: () => void;
  main?: boolean;
}

export function RoundButton({ label, icon, onPress, main }: Props) {
  return (
    <Giving
      aria-label={label}
      onPress={onPress}
      className="h-round w-round rounded-full"
      face={`items-center justify-center rounded-full ${main ? "bg-brand" : "bg-card"}`}
    >
      <Icon name={icon} color={main ? "white" : "ink"} size={main ? 28 : 24} />
    </Giving>
  );
}
