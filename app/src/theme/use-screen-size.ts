import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 380;
const MIN_REGULAR_HEIGHT = 740;

/** Breakpoints below which layouts drop decoration to keep amounts and warnings visible. */
export function useScreenSize() {
  const { width, height } = useWindowDimensions();
  return { isNarrow: width < MIN_REGULAR_WIDTH, isShort: height < MIN_REGULAR_HEIGHT };
}
