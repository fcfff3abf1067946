import { BricolageGrotesque_800ExtraBold } from "@expo-google-fonts/bricolage-grotesque/800ExtraBold";
import { Figtree_500Medium } from "@expo-google-fonts/figtree/500Medium";
import { Figtree_700Bold } from "@expo-google-fonts/figtree/700Bold";
import { FONTS } from "./tokens";

export const FONT_FILES = {
  [FONTS.display]: BricolageGrotesque_800ExtraBold,
  [FONTS.body]: Figtree_500Medium,
  [FONTS.strong]: Figtree_700Bold,
};
