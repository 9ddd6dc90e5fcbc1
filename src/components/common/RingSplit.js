import { StyleSheet, View } from 'react-native';
import { useIsStacked } from '../../theme/useLayout';

/** Places `ring` beside `children`, or below them when large text needs the whole width. */
export default function RingSplit({ ring, children }) {
  const isStacked = useIsStacked();
  return (
    <View style={isStacked ? styles.stack : styles.row}>
      <View style={!isStacked && styles.rowText}>{children}</View>
      <View style={styles.ring}>{ring}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: 16 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  rowText: { flex: 1 },
  ring: { alignSelf: 'center', margin: -2 },
});
