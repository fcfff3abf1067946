import { createContext, useContext, type ReactNode } from "react";
import { View } from "react-native";
import { useColumnWidth } from "../../theme/useColumn";
import { useTextScale } from "../../theme/useTextScale";
import { Tappable } from "../buttons/Tappable";
import { AppText } from "../text/AppText";
import { GradeChip, type GradeChipProps } from "./GradeChip";

const CARD_PADDING = 8;

const Columns = createContext(1);

/** ChipCells in up to three columns of `cellWidth`. */
export function ChipGrid({ cellWidth, children }: { cellWidth: number; children: ReactNode }) {
  const room = useColumnWidth() - 2 * CARD_PADDING;
  // Only about half of a cell is text.
  const fitting = Math.floor(room / (cellWidth * (0.45 + 0.55 * useTextScale())));
  return (
    <View className="flex-row flex-wrap">
      <Columns value={Math.max(1, Math.min(3, fitting))}>{children}</Columns>
    </View>
  );
}

interface CellProps extends GradeChipProps {
  caption: string;
  /** Without it, the caption is spoken. */
  spoken?: string;
  selected?: boolean;
  onPress: () => void;
}

export function ChipCell({ caption, spoken = caption, selected, onPress, ...chip }: CellProps) {
  return (
    <Tappable
      role="button"
      aria-label={spoken}
      onPress={onPress}
      style={{ width: `${Math.floor(100 / useContext(Columns))}%` }}
      className={`min-h-round flex-row items-center gap-2 rounded-field border-2 pl-1.5 active:opacity-60 ${selected ? "border-ink" : "border-card"}`}
    >
      <GradeChip {...chip} />
      <AppText variant="strong" className="shrink">
        {caption}
      </AppText>
    </Tappable>
  );
}
