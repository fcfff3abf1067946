import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { useColumnWidth } from "../../theme/useColumn";
import { useTextScale } from "../../theme/useTextScale";
import { AppText } from "../text/AppText";

interface Cell {
  chip: ReactNode;
  caption: string;
  /** Unique in the grid. Without it, the caption is spoken. */
  spoken?: string;
  selected?: boolean;
  onPress: () => void;
}

const CARD_PADDING = 8;

/** Chips with a caption each, in up to three columns of `cellWidth`. */
export function ChipGrid({ cells, cellWidth }: { cells: Cell[]; cellWidth: number }) {
  const room = useColumnWidth() - 2 * CARD_PADDING;
  // Only about half of a cell is text.
  const fitting = Math.floor(room / (cellWidth * (0.45 + 0.55 * useTextScale())));
  const columns = Math.max(1, Math.min(3, fitting));
  return (
    <View className="flex-row flex-wrap">
      {cells.map(({ chip, caption, spoken = caption, selected, onPress }) => (
        <Pressable
          key={spoken}
          role="button"
          aria-label={spoken}
          onPress={onPress}
          style={{ width: `${Math.floor(100 / columns)}%` }}
          className={`min-h-round flex-row items-center gap-2 rounded-field border-2 pl-1.5 active:opacity-60 ${selected ? "border-ink" : "border-card"}`}
        >
          {chip}
          <AppText variant="strong" className="shrink">
            {caption}
          </AppText>
        </Pressable>
      ))}
    </View>
  );
}
