import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics';
import AppText from './AppText';

export default function SectionHeading({ title, note, style }) {
  return (
    <View style={[styles.heading, style]}>
      <AppText variant="heading" role="heading" style={styles.title}>
        {title}
      </AppText>
      {note && (
        <AppText variant="label" color="textMuted">
          {note}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 12,
    marginTop: 6,
    marginBottom: -4,
    paddingHorizontal: SPACING.textInset,
  },
  title: { flexShrink: 1 },
});
