import { useWindowDimensions } from 'react-native';

/** In points divided by the font scale: a 390-point screen with text at 150%. */
const MIN_REGULAR_WIDTH = 260;

/** True when text is so large that a row must stack its parts to avoid breaking words. */
export function useIsCompactLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
