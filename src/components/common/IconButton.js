import { StyleSheet } from 'react-native';
import { RADII, SIZES } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import Icon from './Icon';
import Touchable from './Touchable';

export default function IconButton({ icon, label, color, isPlain = false, ...touchableProps }) {
  const colors = useColors();
  const frameStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
  };
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, !isPlain && frameStyle]}
      {...touchableProps}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
