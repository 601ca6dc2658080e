import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;

/** Returns true if an icon or badge would leave a row's title too little room at the current font size. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
