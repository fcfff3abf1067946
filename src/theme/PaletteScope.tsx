import { NavigationBar } from "expo-navigation-bar";
import { StatusBar } from "expo-status-bar";
import { vars } from "nativewind";
import { createContext, useContext, useLayoutEffect, type ReactNode } from "react";
import { useColorScheme, View } from "react-native";
import { DARK, LIGHT } from "./colors";
import { dressSystem } from "./systemLook";

const CurrentPalette = createContext(LIGHT);

/** For the few places that a class can't reach, such as SVG. */
export const usePalette = () => useContext(CurrentPalette);

const VARIABLES = { light: vars(LIGHT), dark: vars(DARK) };

interface Props {
  /** Nothing shows until it is known. */
  choice?: "system" | "light" | "dark";
  children: ReactNode;
}

export function PaletteScope({ choice, children }: Props) {
  const system = useColorScheme() === "dark" ? "dark" : "light";
  const scheme = choice === "system" || !choice ? system : choice;
  const palette = scheme === "dark" ? DARK : LIGHT;
  const barIcons = scheme === "dark" || !choice ? "light" : "dark";

  useLayoutEffect(
    () => choice && dressSystem(choice === "system" ? null : choice, palette.canvas),
    [choice, palette],
  );

  return (
    <CurrentPalette value={palette}>
      <StatusBar style={barIcons} />
      <NavigationBar style={barIcons} />
      <View style={VARIABLES[scheme]} className="flex-1">
        <View
          className={`flex-1 overflow-hidden bg-canvas ${choice ? "opacity-100" : "opacity-0"}`}
        >
          {children}
        </View>
      </View>
    </CurrentPalette>
  );
}
