import { createContext, useCallback, useContext, useRef, type ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { COLUMN } from "../layout/column";
import { useNoticeRoom, useWithoutUndo } from "../notices/notices";

const Reveal = createContext<(field: View | null) => void>(() => undefined);

/** A ref for a field, and a way to have its form scroll it into view. */
export function useRevealed() {
  const frame = useRef<View>(null);
  const revealField = useContext(Reveal);
  return [frame, () => revealField(frame.current)] as const;
}

const MARGIN = 12;

/** Keeps the field in use in view, also when the keyboard takes half of the screen. */
export function FormScroll({ children }: { children: ReactNode }) {
  useWithoutUndo();
  // The form ends above a notice, which so never lies over a field.
  const marginBottom = useNoticeRoom();
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const inUse = useRef<View>(null);
  const viewport = useRef({ top: 0, height: 0 });

  const reveal = useCallback((field: View | null) => {
    inUse.current = field;
    if (!content.current || viewport.current.height === 0) return;
    field?.measureLayout(content.current, (_x, y, _width, fieldHeight) => {
      const { top, height } = viewport.current;
      const wanted = Math.min(y - MARGIN, Math.max(top, y + fieldHeight + MARGIN - height));
      if (wanted !== top) scroller.current?.scrollTo({ y: Math.max(0, wanted), animated: false });
    });
  }, []);

  return (
    <ScrollView
      ref={scroller}
      style={{ marginBottom }}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => (viewport.current.top = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent: { layout } }) => {
        const shrank = layout.height < viewport.current.height;
        viewport.current.height = layout.height;
        if (shrank) reveal(inUse.current);
      }}
    >
      <View ref={content} collapsable={false} style={COLUMN} className="gap-3 pb-22 pt-1">
        <Reveal value={reveal}>{children}</Reveal>
      </View>
    </ScrollView>
  );
}
