import { useIsFocused } from "@react-navigation/native";
import type { PropsWithChildren } from "react";
import { View } from "react-native";

// In a browser, a covered screen keeps its layout, undrawn and out of the Tab key's reach.
const SEALED = "absolute inset-0 web:[contain:strict]";
const COVERED = `${SEALED} web:[content-visibility:hidden]`;

function Scene({ children }: PropsWithChildren) {
  return <View className={useIsFocused() ? SEALED : COVERED}>{children}</View>;
}

/** What each screen of a navigator stands in. */
export const sceneLayout = ({ children }: PropsWithChildren) => <Scene>{children}</Scene>;
