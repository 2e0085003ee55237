import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export function playHapticTick(): void {
  impactAsync(ImpactFeedbackStyle.Light).catch(console.warn);
}
