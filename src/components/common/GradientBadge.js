import { StyleSheet, View } from 'react-native';
import { GRADIENT_COLORS } from '../../theme/colors';
import { RADII } from '../../theme/metrics';
import AppText from './AppText';
import Icon from './Icon';

export default function GradientBadge({ icon, label, style }) {
  return (
    <View style={[styles.badge, style]}>
      <Icon name={icon} size={14} color="gradientHighlight" />
      <AppText variant="captionStrong" color="onGradient" style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: RADII.input,
    backgroundColor: GRADIENT_COLORS.gradientOverlay,
  },
  label: { flexShrink: 1 },
});
