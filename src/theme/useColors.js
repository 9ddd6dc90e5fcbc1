import { useColorScheme } from 'react-native';
import { DARK_COLORS, GRADIENT_COLORS, LIGHT_COLORS } from './colors';

const LIGHT_PALETTE = { ...LIGHT_COLORS, ...GRADIENT_COLORS };
const DARK_PALETTE = { ...DARK_COLORS, ...GRADIENT_COLORS };

export function useColors() {
  return useColorScheme() === 'dark' ? DARK_PALETTE : LIGHT_PALETTE;
}
