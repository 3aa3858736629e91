import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export function feelSuccess(): void {
  void notificationAsync(NotificationFeedbackType.Success);
}
