import { Icon, type IconName } from "../icons/Icon";
import { AppText } from "../text/AppText";
import { Tappable } from "./Tappable";

interface Props {
  label: string;
  /** Spoken in place of a label that leans on its icon or its place. */
  spoken?: string;
  icon?: IconName;
  onPress: () => void;
  className?: string;
}

/** A lesser action, in red words alone. */
export function LinkButton({ label, spoken = label, icon, onPress, className = "" }: Props) {
  return (
    <Tappable
      role="button"
      aria-label={spoken}
      onPress={onPress}
      className={`min-h-touch flex-row items-center gap-1.5 rounded-field active:opacity-60 ${className}`}
    >
      {icon && <Icon name={icon} color="accent" size={20} />}
      <AppText variant="strong" color="accent" className="shrink">
        {label}
      </AppText>
    </Tappable>
  );
}
