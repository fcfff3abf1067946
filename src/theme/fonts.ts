import { BricolageGrotesque_800ExtraBold } from "@expo-google-fonts/bricolage-grotesque/800ExtraBold";
import { Figtree_500Medium } from "@expo-google-fonts/figtree/500Medium";
import { Figtree_700Bold } from "@expo-google-fonts/figtree/700Bold";
import MaterialDesignIcons from "@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf";
import { loadAsync } from "expo-font";
import { create } from "zustand";
import { FONTS } from "./tokens";

/** Also true where loading failed: the plan is better read in the system's font than not at all. */
export const useFontsSettled = create<boolean>(() => false);

export function loadFonts(): void {
  const settle = () => useFontsSettled.setState(true, true);
  // All at once, the icons too: in a browser, a later font makes the earlier ones load again.
  loadAsync({
    [FONTS.display]: BricolageGrotesque_800ExtraBold,
    [FONTS.body]: Figtree_500Medium,
    [FONTS.strong]: Figtree_700Bold,
    MaterialDesignIcons,
  }).then(settle, settle);
}
