import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";
import { Layer } from "../components/layout/Layer";

/** What each screen of a navigator stands in. */
export function Scene({ children }: { children: ReactNode }) {
  return <Layer covered={!useIsFocused()}>{children}</Layer>;
}
