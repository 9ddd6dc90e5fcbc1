import { ScrollView, StyleSheet } from 'react-native';
import { RADII, SIZES, SPACING } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** A horizontally scrolling line of chips that extends over the page margins. */
export function ChipRow({ children }) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

/** `role` is 'radio' for one choice among several, or 'checkbox' for an independent one. */
export default function Chip({ label, icon, iconColor, isSelected, onPress, role = 'radio' }) {
  const colors = useColors();
  const textColor = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.chip,
        {
          backgroundColor: isSelected ? colors.primary : colors.surface,
          borderColor: isSelected ? colors.primary : colors.border,
        },
      ]}
    >
      {icon && <Icon name={icon} size={16} color={isSelected ? textColor : iconColor} />}
      <AppText variant={isSelected ? 'labelStrong' : 'label'} color={textColor}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.page },
  rowContent: { gap: 8, paddingHorizontal: SPACING.page },
  chip: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: RADII.pill,
  },
});
