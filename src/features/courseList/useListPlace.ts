import { useLayoutEffect, useMemo, useRef, useState } from "react";
import type { LayoutChangeEvent } from "react-native";
import type { FlatList } from "react-native-gesture-handler";
import { useScrollingColumn } from "../../components/layout/column";
import type { ListItem, SectionOwner } from "../../domain/listItems";
import { useTextScale } from "../../theme/useTextScale";
import { RowLayout, type Guesses } from "./RowLayout";

/** Rows whose text doesn't wrap: their padding, and their lines. */
const guessesAt = (textScale: number): Guesses => ({
  heading: 28 + 46 * textScale,
  course: Math.max(60, 16 + 40 * textScale),
  add: 32 + 22 * textScale,
});

/** A row that is held in place while those above it are drawn and turn out taller than guessed. */
interface Pin {
  key: string;
  /** How far below the top of the view it stands. */
  inset: number;
  /** Where the list was sent. Once it has been there, any other offset is the student's doing. */
  offsets: number[];
  reached: boolean;
}

/** Jumps to any row of a list, and keeps the student's place in it when `filter` changes. */
export function useListPlace<Owner extends SectionOwner>(
  items: ListItem<Owner>[],
  filter: unknown,
) {
  const list = useRef<FlatList<ListItem<Owner>>>(null);
  const textScale = useTextScale();
  const { paddingBottom } = useScrollingColumn();
  const [heights] = useState(() => new Map<string, number>());
  const layout = useMemo(
    () => new RowLayout(items, guessesAt(textScale), heights),
    [items, textScale, heights],
  );
  const view = useRef({ scrolled: 0, height: 0, layout, filter });
  const pin = useRef<Pin>(undefined);

  const unpin = () => void (pin.current = undefined);

  function noteScroll(scrolled: number) {
    view.current.scrolled = scrolled;
    if (pin.current?.offsets.some((offset) => Math.abs(offset - scrolled) < 4))
      pin.current.reached = true;
    else if (pin.current?.reached) unpin();
  }

  function holdPin() {
    const { layout, height, scrolled } = view.current;
    const top = pin.current && layout.offsetOf(pin.current.key);
    if (!pin.current || top === undefined) return;
    const furthest = layout.offsetAt(Infinity) + paddingBottom - height;
    const offset = Math.max(0, Math.min(top - pin.current.inset, furthest));
    if (!pin.current.offsets.includes(offset)) pin.current.offsets.push(offset);
    if (offset === scrolled) pin.current.reached = true;
    else list.current?.scrollToOffset({ offset, animated: false });
  }

  function jumpTo(key: string, inset = 0) {
    pin.current = { key, inset, offsets: [], reached: false };
    holdPin();
  }

  useLayoutEffect(() => {
    const before = view.current;
    view.current = { ...before, layout, filter };
    const kept = before.filter !== filter && before.layout.firstKept(before.scrolled, layout);
    if (kept) jumpTo(kept.key, Math.min(kept.inset, before.height / 2));
    else holdPin();
  });

  return {
    jumpTo,
    unpin,
    measure(key: string, { nativeEvent }: LayoutChangeEvent) {
      view.current.layout.measure(key, nativeEvent.layout.height);
      holdPin();
    },
    listProps: {
      ref: list,
      getItemLayout: layout.getItemLayout,
      onScrollOffsetChange: noteScroll,
      onContentSizeChange: holdPin,
      onTouchStart: unpin,
      onLayout({ nativeEvent }: LayoutChangeEvent) {
        view.current.height = nativeEvent.layout.height;
        holdPin();
      },
    },
  };
}
