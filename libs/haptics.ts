import { noop } from "es-toolkit";
import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from "expo-haptics";

// A device without a haptic engine rejects these calls, which must not fail the action that they accompany.

export function playSelectionHaptic(): void {
  selectionAsync().catch(noop);
}

export function playImpactHaptic(): void {
  impactAsync(ImpactFeedbackStyle.Light).catch(noop);
}

export function playSuccessHaptic(): void {
  notificationAsync(NotificationFeedbackType.Success).catch(noop);
}

export function playErrorHaptic(): void {
  notificationAsync(NotificationFeedbackType.Error).catch(noop);
}
