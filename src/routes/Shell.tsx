import { hide as hideSplash } from "expo-splash-screen";
import { useEffect, type ReactNode } from "react";
import { KeyboardAvoidingView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { Appearance } from "../interfaces/repository";
import { PaletteScope } from "../theme/PaletteScope";

/** What every screen stands in: the theme, and room for the keyboard. */
export function Shell({ appearance, children }: { appearance?: Appearance; children: ReactNode }) {
  const { bottom } = useSafeAreaInsets();
  // The splash stays until the theme is known, so the wrong one never shows.
  useEffect(() => appearance && hideSplash(), [appearance]);

  return (
    <PaletteScope choice={appearance}>
      {/* The keyboard covers the home bar, so the room kept for that slides under it. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-Math.max(0, bottom - 12)}
        style={{ flex: 1 }}
      >
        {children}
      </KeyboardAvoidingView>
    </PaletteScope>
  );
}
