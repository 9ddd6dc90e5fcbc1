import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 340;
const MIN_UNSTACKED_WIDTH = 300;

/** A larger font scale leaves as little room for text as a narrower screen does. */
function useTextWidth() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}

/** True if there is too little width for two pieces of text side by side. */
export function useIsCompact() {
  return useTextWidth() < MIN_REGULAR_WIDTH;
}

/** True if text needs the whole width of a card, so that the ring goes below it. */
export function useIsStacked() {
  return useTextWidth() < MIN_UNSTACKED_WIDTH;
}
