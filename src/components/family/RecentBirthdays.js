import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADII, SIZES, SPACING } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';
import { openEntry } from '../entries/entryRoutes';
import { formatRecentBirthday } from './memberPhrases';

const COLLAPSED_LINE_COUNT = 3;

function RecentLine({ icon, text, onPress }) {
  return (
    <Touchable aria-label={text} onPress={onPress} style={styles.line}>
      <Icon name={icon} size={16} color="amber" />
      <AppText variant="label" color="amber" style={styles.text}>
        {text}
      </AppText>
    </Touchable>
  );
}

export default function RecentBirthdays({ entries }) {
  const { t } = useTranslation();
  const colors = useColors();
  const [isExpanded, setIsExpanded] = useState(false);
  if (entries.length === 0) return null;

  const visibleEntries = isExpanded ? entries : entries.slice(0, COLLAPSED_LINE_COUNT);
  const hiddenCount = entries.length - visibleEntries.length;
  return (
    <View style={[styles.panel, { backgroundColor: colors.tints.amber }]}>
      {visibleEntries.map((entry) => (
        <RecentLine
          key={entry.id}
          icon="time-outline"
          text={formatRecentBirthday(t, entry)}
          onPress={() => openEntry(entry)}
        />
      ))}
      {hiddenCount > 0 && (
        <RecentLine
          icon="chevron-down"
          text={t('family.recent.showAll', { count: hiddenCount })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { marginTop: SPACING.cardGap, borderRadius: RADII.card },
  line: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SPACING.page,
    paddingVertical: 6,
  },
  text: { flex: 1 },
});
