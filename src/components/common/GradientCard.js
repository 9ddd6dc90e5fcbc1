import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { GRADIENTS, GRADIENT_COLORS } from '../../theme/colors';
import { RADII, SHADOWS } from '../../theme/metrics';
import { useIsCompact } from '../../theme/useLayout';
import AppText from './AppText';

const MAX_LARGE_FIGURE_LENGTH = 6;
const GRADIENT_START = { x: 0, y: 0 };
const GRADIENT_END = { x: 1, y: 1 };

/** The small heading of a gradient card. The highlight lacks contrast on the celebration gradient. */
export function GradientOverline({ isCelebrating = false, ...textProps }) {
  const color = isCelebrating ? 'onGradient' : 'gradientHighlight';
  return <AppText variant="overline" color={color} {...textProps} />;
}

export function GradientDivider() {
  return <View style={styles.divider} />;
}

export function GradientStat({ value, label, align, style }) {
  return (
    <View style={style}>
      <AppText variant="value" color="onGradient" align={align}>
        {value}
      </AppText>
      <AppText variant="caption" color="onGradientMuted" align={align}>
        {label}
      </AppText>
    </View>
  );
}

/** The dominant number of a screen, followed by its unit. */
export function GradientFigure({ value, unit }) {
  return (
    <View style={styles.figure}>
      <AppText
        variant={String(value).length > MAX_LARGE_FIGURE_LENGTH ? 'displaySmall' : 'display'}
        color="onGradient"
      >
        {value}
      </AppText>
      <AppText variant="heading" color="onGradient">
        {unit}
      </AppText>
    </View>
  );
}

export default function GradientCard({ isCelebrating = false, style, children, ...viewProps }) {
  const isCompact = useIsCompact();
  return (
    <View style={styles.shadow} {...viewProps}>
      <LinearGradient
        colors={isCelebrating ? GRADIENTS.celebration : GRADIENTS.default}
        start={GRADIENT_START}
        end={GRADIENT_END}
        style={[styles.card, isCompact && styles.compactCard, style]}
      >
        {children}
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  shadow: { borderRadius: RADII.gradientCard, boxShadow: SHADOWS.card },
  card: { padding: 22, borderRadius: RADII.gradientCard, overflow: 'hidden' },
  compactCard: { paddingHorizontal: 18 },
  divider: {
    height: 1,
    alignSelf: 'stretch',
    marginVertical: 16,
    backgroundColor: GRADIENT_COLORS.gradientOverlay,
  },
  figure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
});
