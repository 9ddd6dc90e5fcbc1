import { StyleSheet, View } from 'react-native';
import { joinSpokenParts } from '../../i18n/phrases';
import { SIZES, SPACING } from '../../theme/metrics';
import AppText from './AppText';

export default function ValueRow({ label, value }) {
  return (
    <View accessible aria-label={joinSpokenParts([label, value])} style={styles.row}>
      <AppText color="textMuted">{label}</AppText>
      <AppText variant="bodyStrong" style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.control,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
    paddingHorizontal: SPACING.page,
    paddingVertical: 12,
  },
  value: { flexShrink: 1 },
});
