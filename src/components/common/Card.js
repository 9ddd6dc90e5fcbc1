import { StyleSheet, View } from 'react-native';
import { RADII } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';

/** Returns the style of a card, or of the row at `index` among the `rowCount` rows that form one. */
export function getCardStyle(colors, index = 0, rowCount = 1) {
  return [
    styles.segment,
    { backgroundColor: colors.surface, borderColor: colors.border },
    index === 0 && styles.firstSegment,
    index === rowCount - 1 && styles.lastSegment,
  ];
}

export default function Card({ style, ...viewProps }) {
  const colors = useColors();
  return <View style={[getCardStyle(colors), style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  segment: { borderWidth: 1, borderTopWidth: 0, overflow: 'hidden' },
  firstSegment: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  lastSegment: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
});
