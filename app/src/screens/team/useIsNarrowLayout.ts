import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;

/** Returns true if a badge beside a row's title would leave the title too little room at the current font size. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
