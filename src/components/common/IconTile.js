import { StyleSheet, View } from 'react-native';
import { RADII, SIZES } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import Icon from './Icon';

/** A tile in the tint of `tone` that shows `children`, or else `icon`. */
export default function IconTile({ icon, tone, isRound = false, children }) {
  const colors = useColors();
  return (
    <View
      aria-hidden
      style={[styles.tile, isRound && styles.roundTile, { backgroundColor: colors.tints[tone] }]}
    >
      {children ?? <Icon name={icon} size={24} color={tone} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: SIZES.tile,
    height: SIZES.tile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.input,
  },
  roundTile: { borderRadius: RADII.pill },
});
