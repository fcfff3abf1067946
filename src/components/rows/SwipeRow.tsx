import { useEffect, useId, useState } from "react";
import { View, type ViewProps } from "react-native";
import { MOTION } from "../../theme/tokens";
import { SwipedRow, type SwipeActions } from "./SwipedRow";
import { noteTouch, useSwipe } from "./swiping";

/** It needs a background, to cover the actions. */
interface Props extends ViewProps {
  actions: SwipeActions;
}

/** In a SwipeArea, swipes left to show Edit and Delete. At rest it is one plain view. */
export function SwipeRow({ actions, ...view }: Props) {
  const id = useId();
  const swipe = useSwipe((current) => (current?.rowId === id ? current : null));
  const [uncovered, setUncovered] = useState(false);
  if (swipe && !uncovered) setUncovered(true);

  useEffect(() => {
    if (swipe || !uncovered) return;
    const closing = setTimeout(() => setUncovered(false), MOTION.slide);
    return () => clearTimeout(closing);
  }, [swipe, uncovered]);

  const row = <View {...view} onStartShouldSetResponderCapture={() => noteTouch(id)} />;
  if (!uncovered) return row;
  return (
    <SwipedRow rowId={id} swipe={swipe} actions={actions}>
      {row}
    </SwipedRow>
  );
}
