import { useIsFocused } from "@react-navigation/native";
import type { PropsWithChildren } from "react";
import { Layer } from "../components/layout/Layer";

function Scene({ children }: PropsWithChildren) {
  return <Layer covered={!useIsFocused()}>{children}</Layer>;
}

/** What each screen of a navigator stands in. */
export const sceneLayout = ({ children }: PropsWithChildren) => <Scene>{children}</Scene>;
