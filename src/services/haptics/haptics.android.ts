import * as Haptics from 'expo-haptics';

export const haptics = {
  // An impact would run the motor on every tap, even with the phone's touch feedback turned off.
  tap: (): void => void Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Virtual_Key),
  success: (): void => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};
