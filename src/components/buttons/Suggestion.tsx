import { AppText } from "../text/AppText";
import { ButtonBase } from "./ButtonBase";

/** A one-tap value for a field. */
export function Suggestion({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <ButtonBase
      aria-label={label}
      onPress={onPress}
      className="rounded-full"
      face="min-h-touch justify-center rounded-full bg-tint px-5"
    >
      <AppText variant="strong">{label}</AppText>
    </ButtonBase>
  );
}
