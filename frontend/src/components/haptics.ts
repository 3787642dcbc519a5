import * as Haptics from 'expo-haptics';

const HAPTIC_PLAYERS = {
  press: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export function playHaptic(kind: keyof typeof HAPTIC_PLAYERS): void {
  // A device without a vibration motor rejects, and the action needs no haptic to succeed.
  void Promise.allSettled([HAPTIC_PLAYERS[kind]()]);
}
