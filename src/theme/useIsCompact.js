import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 340;

/** True if a narrow screen or a large font scale leaves too little width for side-by-side text. */
export function useIsCompact() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
