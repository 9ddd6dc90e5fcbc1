import { StyleSheet, Switch, View } from 'react-native';
import { SIZES, SPACING } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import AppText from './AppText';
import Touchable from './Touchable';

/** The whole row is the control, so it is one touch target and one screen reader stop. */
export default function SwitchRow({ label, leading, value, onChange, style }) {
  const colors = useColors();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={[styles.row, style]}
    >
      {leading}
      <AppText style={styles.label}>{label}</AppText>
      <View aria-hidden style={styles.indicator}>
        <Switch
          value={value}
          thumbColor={colors.switchThumb}
          activeThumbColor={colors.switchThumb}
          trackColor={{ false: colors.inputBorder, true: colors.switchTrack }}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: SPACING.textInset,
  },
  label: { flex: 1 },
  indicator: { pointerEvents: 'none' },
});
