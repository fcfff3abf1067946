import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";

// A browser's navigators hide a screen with inherited styles, which would restyle all that it holds.
// Those stop here. A covered screen keeps its layout instead, undrawn and out of the Tab key's reach.
const SEALED = "absolute inset-0 web:pointer-events-auto web:visible web:[contain:strict]";
const COVERED = `${SEALED} web:[content-visibility:hidden]`;

/** What each screen of a navigator stands in. */
export function Scene({ children }: { children: ReactNode }) {
  return <View className={useIsFocused() ? SEALED : COVERED}>{children}</View>;
}
