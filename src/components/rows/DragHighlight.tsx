import type { ReactNode } from "react";
import { View } from "react-native";

const RAISED = { transform: [{ scale: 1.03 }, { rotate: "-1deg" }] };

const FADED = { opacity: 0.3 };

interface Props {
  lifted?: boolean;
  /** It will follow the row that is lifted. */
  follows?: boolean;
  children: ReactNode;
}

/** Raises a row off its list while it is being dragged. */
export function DragHighlight({ lifted, follows, children }: Props) {
  return (
    <View collapsable={false} style={[lifted && RAISED, follows && FADED]}>
      {children}
      {lifted && (
        <View testID="lifted" className="absolute inset-0 rounded-card border-2 border-ink" />
      )}
    </View>
  );
}
