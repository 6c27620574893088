import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export function tapLightly(): void {
  // A phone that cannot vibrate has nothing to report.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}
