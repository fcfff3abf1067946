import * as Haptics from "expo-haptics";
import { Platform } from "react-native";

/** Android gets the system's own feedback: there the other calls are a raw buzz, and need a permission. */
const feedback = (onAndroid: Haptics.AndroidHaptics, elsewhere: () => Promise<void>) => () => {
  const given =
    Platform.OS === "android" ? Haptics.performAndroidHapticsAsync(onAndroid) : elsewhere();
  // A phone that lacks it rejects. The student misses nothing that the screen doesn't show.
  given.catch(() => undefined);
};

export const haptics = {
  lift: feedback(Haptics.AndroidHaptics.Long_Press, () =>
    Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  ),
  pass: feedback(Haptics.AndroidHaptics.Clock_Tick, Haptics.selectionAsync),
  saved: feedback(Haptics.AndroidHaptics.Confirm, () =>
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  ),
};
