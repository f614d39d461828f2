import * as Haptics from 'expo-haptics';

export const haptics = {
  tick: (): void => void Haptics.selectionAsync(),
  knock: (): void => void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: (): void => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};
