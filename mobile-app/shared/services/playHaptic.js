import * as Haptics from 'expo-haptics';

const EFFECTS = {
  complete: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  save: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  delete: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

/** @param {keyof EFFECTS} effectName */
export function playHaptic(effectName) {
  EFFECTS[effectName]();
}
