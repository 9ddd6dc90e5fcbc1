import { StyleSheet, View } from 'react-native';
import { RADII, SIZES } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import AppText from './AppText';
import Touchable from './Touchable';

/** `options` is a list of `{value, label}`. */
export default function SegmentedControl({ label, options, value, onChange }) {
  const colors = useColors();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surfaceMuted }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.thumb, isSelected && { backgroundColor: colors.surfaceRaised }]}>
              <AppText
                variant={isSelected ? 'bodyStrong' : 'body'}
                color={isSelected ? 'text' : 'textMuted'}
                maxFontSizeMultiplier={1.3}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADII.pill },
  segment: { flex: 1, minHeight: SIZES.touchTarget, padding: 4 },
  thumb: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
