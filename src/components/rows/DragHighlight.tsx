import type { ReactNode } from "react";
import { View } from "react-native";

const RAISED = { transform: [{ scale: 1.03 }, { rotate: "-1deg" }] };

/** Raises a row off its list while it is being dragged. */
export function DragHighlight({ lifted, children }: { lifted: boolean; children: ReactNode }) {
  return (
    <View collapsable={false} style={lifted && RAISED}>
      {children}
      {lifted && (
        <View testID="lifted" className="absolute inset-0 rounded-card border-2 border-ink" />
      )}
    </View>
  );
}
