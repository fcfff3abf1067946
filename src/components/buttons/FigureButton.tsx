import { t } from "../../translations";
import { AppText } from "../text/AppText";
import { ButtonBase } from "./ButtonBase";

interface Props {
  label: string;
  figure: string;
  onPress: () => void;
}

/** One of several equal answers, with the figure that it leads to. */
export function FigureButton({ label, figure, onPress }: Props) {
  return (
    <ButtonBase
      aria-label={t("common.fieldValue", { label, value: figure })}
      onPress={onPress}
      className="rounded-button"
      face="min-h-control flex-row items-center gap-3 rounded-button bg-tint px-gutter py-2"
    >
      <AppText variant="strong" className="flex-1">
        {label}
      </AppText>
      <AppText variant="section">{figure}</AppText>
    </ButtonBase>
  );
}
