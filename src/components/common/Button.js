import { ActivityIndicator, StyleSheet } from 'react-native';
import { RADII, SIZES } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import AppText from './AppText';
import Touchable from './Touchable';

// A small button shares its line with a title or another button.
const MAX_SMALL_FONT_SCALE = 1.3;
const VARIANTS = {
  primary: { background: 'primary', text: 'onPrimary' },
  secondary: { background: 'surfaceMuted', text: 'text' },
  danger: { background: 'danger', text: 'onPrimary' },
  inverse: { background: 'onGradient', text: 'onInverse' },
  outline: { background: 'surface', text: 'text', border: 'border', isSmall: true },
  text: { text: 'accent', isSmall: true },
  dangerText: { text: 'danger', isSmall: true },
};

export default function Button({ label, variant = 'primary', isBusy, disabled, onPress, style }) {
  const colors = useColors();
  const { background, text, border, isSmall } = VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={isBusy ? undefined : onPress}
      style={[
        styles.button,
        isSmall && styles.smallButton,
        { backgroundColor: colors[background] },
        border && { borderColor: colors[border], borderWidth: 1 },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[text]} aria-hidden />}
      <AppText
        variant="bodyStrong"
        color={text}
        align="center"
        maxFontSizeMultiplier={isSmall ? MAX_SMALL_FONT_SCALE : undefined}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    paddingHorizontal: 18,
    paddingVertical: 6,
    borderRadius: RADII.pill,
  },
  smallButton: { minHeight: SIZES.touchTarget, paddingVertical: 0 },
  label: { flexShrink: 1 },
});
