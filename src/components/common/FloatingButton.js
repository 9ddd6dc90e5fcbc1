import { StyleSheet } from 'react-native';
import { RADII, SHADOWS, SIZES, SPACING } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import Icon from './Icon';
import Touchable from './Touchable';

export default function FloatingButton({ label, onPress }) {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors.primary }]}
    >
      <Icon name="add" size={30} color="onPrimary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: SPACING.page,
    bottom: SPACING.page,
    width: SIZES.floatingButton,
    height: SIZES.floatingButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    boxShadow: SHADOWS.floating,
  },
});
