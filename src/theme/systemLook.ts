import { setBackgroundColorAsync } from "expo-system-ui";
import { Appearance } from "react-native";

/** Makes what the system draws (keyboard, share sheet, window) follow the chosen theme. */
export function dressSystem(forced: "light" | "dark" | null, canvas: string): void {
  Appearance.setColorScheme(forced ?? "unspecified");
  void setBackgroundColorAsync(canvas);
}
