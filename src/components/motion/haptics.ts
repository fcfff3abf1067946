import * as Haptics from "expo-haptics";

// A phone without a motor rejects. The student misses nothing that the screen doesn't show.
const quietly = (feedback: Promise<void>) => void feedback.catch(() => undefined);

export const haptics = {
  lift: () => quietly(Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium)),
  pass: () => quietly(Haptics.selectionAsync()),
  saved: () => quietly(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
};
