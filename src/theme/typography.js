import { WorkSans_400Regular } from '@expo-google-fonts/work-sans/400Regular';
import { WorkSans_600SemiBold } from '@expo-google-fonts/work-sans/600SemiBold';
import { WorkSans_700Bold } from '@expo-google-fonts/work-sans/700Bold';

export const FONT_ASSETS = { WorkSans_400Regular, WorkSans_600SemiBold, WorkSans_700Bold };

const REGULAR = 'WorkSans_400Regular';
const SEMI_BOLD = 'WorkSans_600SemiBold';
const BOLD = 'WorkSans_700Bold';

export const TEXT_VARIANTS = {
  display: { fontFamily: BOLD, fontSize: 60, lineHeight: 64, letterSpacing: -2 },
  displaySmall: { fontFamily: BOLD, fontSize: 40, lineHeight: 48, letterSpacing: -1 },
  title: { fontFamily: BOLD, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  titleSmall: { fontFamily: BOLD, fontSize: 24, lineHeight: 30, letterSpacing: -0.5 },
  value: { fontFamily: BOLD, fontSize: 20, lineHeight: 26 },
  heading: { fontFamily: SEMI_BOLD, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: REGULAR, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: SEMI_BOLD, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: REGULAR, fontSize: 14, lineHeight: 20 },
  labelStrong: { fontFamily: SEMI_BOLD, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: REGULAR, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: SEMI_BOLD, fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: SEMI_BOLD,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
  tab: { fontFamily: REGULAR, fontSize: 11, lineHeight: 14, letterSpacing: -0.2 },
  tabStrong: { fontFamily: SEMI_BOLD, fontSize: 11, lineHeight: 14, letterSpacing: -0.2 },
};

/** Limits on the system font scale for variants that are already large or have a fixed width. */
export const MAX_FONT_SCALES = {
  display: 1.2,
  displaySmall: 1.2,
  title: 1.4,
  titleSmall: 1.6,
  value: 1.7,
  tab: 1.2,
  tabStrong: 1.2,
};
