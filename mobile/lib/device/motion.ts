import { AccessibilityInfo } from 'react-native';

// Reanimated knows this too, but asking it would load the whole library at launch.
let isReduced = false;

export function isMotionReduced(): boolean {
  return isReduced;
}

/** Called at launch. It follows the phone's setting from then on. */
export async function readMotionSetting(): Promise<void> {
  AccessibilityInfo.addEventListener('reduceMotionChanged', (now) => (isReduced = now));
  isReduced = await AccessibilityInfo.isReduceMotionEnabled();
}
