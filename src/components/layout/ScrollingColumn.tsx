import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { SCROLLING_COLUMN } from "./column";

const CONTENT = { ...SCROLLING_COLUMN, gap: 12 };

export function ScrollingColumn({ children }: { children: ReactNode }) {
  // In the tab order, so that a keyboard can scroll a page with no controls.
  return (
    <ScrollView tabIndex={0} contentContainerStyle={CONTENT}>
      {children}
    </ScrollView>
  );
}
