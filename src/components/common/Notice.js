import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { RADII, SIZES } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** A tinted message that is announced when it appears. `action` is `{label, onPress, isDimmed}`. */
export default function Notice({ tone, icon = 'alert-circle-outline', message, action, style }) {
  const colors = useColors();
  useAnnouncement(message);
  return (
    <View role="alert" style={[styles.notice, { backgroundColor: colors.tints[tone] }, style]}>
      <Icon name={icon} size={18} color={tone} />
      <AppText variant="label" color={tone} style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable aria-label={action.label} onPress={action.onPress} style={styles.action}>
          <AppText variant="labelStrong" color={action.isDimmed ? 'textMuted' : tone}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 14,
    borderRadius: RADII.input,
  },
  message: { flex: 1, paddingVertical: 10 },
  action: { minHeight: SIZES.touchTarget, minWidth: SIZES.touchTarget, justifyContent: 'center' },
});
