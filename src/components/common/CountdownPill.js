import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatCountdown } from '../../i18n/phrases';
import { RADII } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import AppText from './AppText';

const ACCENT_DAY_LIMIT = 14;

function getPillColors(colors, { status, dayCount }) {
  if (status === 'today') return { background: colors.accent, text: 'onPrimary' };
  if (status === 'ongoing') return { background: colors.tints.green, text: 'green' };
  if (status === 'past') return { background: colors.surfaceMuted, text: 'textMuted' };
  if (dayCount <= ACCENT_DAY_LIMIT) return { background: colors.tints.accent, text: 'accent' };
  return { background: colors.surfaceMuted, text: 'text' };
}

export default function CountdownPill({ countdown }) {
  const { t } = useTranslation();
  const { background, text } = getPillColors(useColors(), countdown);
  return (
    <View style={[styles.pill, { backgroundColor: background }]}>
      <AppText variant="captionStrong" color={text}>
        {formatCountdown(t, countdown)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: 10, paddingVertical: 5, borderRadius: RADII.pill },
});
