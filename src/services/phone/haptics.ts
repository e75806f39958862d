import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import type { HapticKind } from '../Services';

const HAPTIC_EFFECTS: Record<HapticKind, () => Promise<void>> = {
  count: () => impactAsync(ImpactFeedbackStyle.Light),
  reminder: () => notificationAsync(NotificationFeedbackType.Warning),
  target: () => notificationAsync(NotificationFeedbackType.Success),
};

export function playHaptic(kind: HapticKind): void {
  // The call rejects on a phone without a haptic engine, which must not affect the count.
  HAPTIC_EFFECTS[kind]().catch(() => undefined);
}
