import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics';
import AppText from './AppText';

/** `children` are the buttons beside the title. */
export default function TabHeader({ title, subtitle, children }) {
  return (
    <View style={styles.header}>
      <View style={styles.text}>
        <AppText variant="caption" color="textMuted" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {subtitle}
        </AppText>
        <AppText variant="title" role="heading" numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: SPACING.page + SPACING.textInset,
    paddingTop: 8,
    paddingBottom: 10,
  },
  text: { flex: 1 },
});
