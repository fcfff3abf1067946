import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { useScrollingColumn } from "./column";

export function ScrollingColumn({ children }: { children: ReactNode }) {
  // In the tab order, so that a keyboard can scroll a page with no controls.
  return (
    <ScrollView tabIndex={0} contentContainerStyle={[useScrollingColumn(), { gap: 12 }]}>
      {children}
    </ScrollView>
  );
}
