import { StyleSheet, View } from 'react-native';
import { joinSpokenParts } from '../../i18n/phrases';
import { SPACING } from '../../theme/metrics';
import { useIsCompact } from '../../theme/useLayout';
import AppText from './AppText';
import Card from './Card';
import Icon from './Icon';

export function StatTileRow({ children }) {
  const isCompact = useIsCompact();
  return <View style={[styles.tiles, !isCompact && styles.sideBySideTiles]}>{children}</View>;
}

export default function StatTile({ icon, label, value }) {
  const isCompact = useIsCompact();
  return (
    <Card
      accessible
      aria-label={joinSpokenParts([label, value])}
      style={[styles.tile, !isCompact && styles.sideBySideTile]}
    >
      <View style={styles.labelLine}>
        <Icon name={icon} size={14} color="accent" />
        <AppText variant="caption" color="textMuted" style={styles.label}>
          {label}
        </AppText>
      </View>
      <AppText variant="value">{value}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: SPACING.cardGap },
  sideBySideTiles: { flexDirection: 'row' },
  tile: { gap: 2, paddingHorizontal: SPACING.page, paddingVertical: 14 },
  sideBySideTile: { flex: 1 },
  labelLine: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  label: { flexShrink: 1 },
});
