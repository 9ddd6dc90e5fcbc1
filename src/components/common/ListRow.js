import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { formatCountdown, joinSpokenParts } from '../../i18n/phrases';
import { SIZES } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import { useIsCompact } from '../../theme/useLayout';
import AppText from './AppText';
import CountdownPill from './CountdownPill';
import Icon from './Icon';

/**
 * A row that a screen reader announces as one sentence. It ends with `countdown` as a pill, else
 * with `trailing`, else with a chevron if it has `onPress`. `onDelete` becomes a reader action.
 */
export default function ListRow({
  leading,
  title,
  titleColor,
  isStarred = false,
  details = [],
  countdown,
  trailing,
  onPress,
  onDelete,
  ...pressableProps
}) {
  const { t } = useTranslation();
  const colors = useColors();
  const isCompact = useIsCompact();
  const detailLines = details.filter(Boolean);
  const label = joinSpokenParts([
    title,
    isStarred && t('importantDays.starred'),
    ...detailLines,
    countdown && formatCountdown(t, countdown),
  ]);
  const pill = countdown && <CountdownPill countdown={countdown} />;
  const chevron = onPress && <Icon name="chevron-forward" size={18} color="textMuted" />;

  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <AppText variant="bodyStrong" color={titleColor} numberOfLines={2} style={styles.title}>
            {title}
          </AppText>
          {isStarred && <Icon name="star" size={15} color="amber" />}
        </View>
        {detailLines.map((detail, index) => (
          <AppText key={index} variant="caption" color="textMuted">
            {detail}
          </AppText>
        ))}
        {isCompact && pill && <View style={styles.stackedPill}>{pill}</View>}
      </View>
      {pill ? !isCompact && pill : (trailing ?? chevron)}
    </>
  );

  if (!onPress) {
    return (
      <View accessible aria-label={label} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityActions={onDelete && [{ name: 'delete', label: t('common.delete') }]}
      onAccessibilityAction={onDelete}
      onPress={onPress}
      style={({ pressed }) => [
        styles.row,
        { backgroundColor: pressed ? colors.surfaceMuted : colors.surface },
      ]}
      {...pressableProps}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 11,
  },
  text: { flex: 1, gap: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  title: { flexShrink: 1 },
  stackedPill: { alignItems: 'flex-start', marginTop: 5 },
});
