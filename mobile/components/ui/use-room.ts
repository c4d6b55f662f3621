import { useWindowDimensions } from 'react-native';

const NARROW = 360;
const SHORT = 640;

/** Whether ornament must give way to words and controls. Larger text leaves less room too. */
export function useRoom(): { isNarrow: boolean; isShort: boolean } {
  const { width, height, fontScale } = useWindowDimensions();
  return { isNarrow: width / fontScale < NARROW, isShort: height / fontScale < SHORT };
}
