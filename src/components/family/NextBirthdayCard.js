import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isMilestoneAge } from '../../dates/milestones';
import { useDateFormatter } from '../../hooks/usePreferences';
import { SIZES } from '../../theme/metrics';
import AppText from '../common/AppText';
import CountdownRing from '../common/CountdownRing';
import GradientBadge from '../common/GradientBadge';
import GradientCard, { GradientOverline } from '../common/GradientCard';
import RingSplit from '../common/RingSplit';
import Touchable from '../common/Touchable';
import { openEntry } from '../entries/entryRoutes';
import { formatNextBirthday } from './memberPhrases';

const MAX_LARGE_NAME_LENGTH = 12;

/** `entries` are the members who share the soonest birthday. */
export default function NextBirthdayCard({ entries }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const [{ title, schedule, occurrence }] = entries;
  const isToday = occurrence.status === 'today';
  const dateText = formatDate(occurrence.startDate, 'shortNoYear');
  const hasLargeName = entries.length === 1 && title.length <= MAX_LARGE_NAME_LENGTH;

  return (
    <GradientCard testID="next-birthday-card" isCelebrating={isToday} style={styles.card}>
      <RingSplit ring={<CountdownRing schedule={schedule} occurrence={occurrence} />}>
        <GradientOverline isCelebrating={isToday}>
          {t(isToday ? 'family.today' : 'family.next', { count: entries.length })}
        </GradientOverline>
        {entries.map((entry) => (
          <Touchable key={entry.id} onPress={() => openEntry(entry)} style={styles.member}>
            <AppText
              variant={hasLargeName ? 'title' : 'value'}
              color="onGradient"
              numberOfLines={2}
            >
              {entry.title}
            </AppText>
            <AppText variant="label" color="onGradientMuted">
              {formatNextBirthday(t, entry.occurrence, dateText)}
            </AppText>
            {isMilestoneAge(entry.occurrence.yearCount) && (
              <GradientBadge
                icon="sparkles"
                label={t('age.milestones.badge')}
                style={styles.badge}
              />
            )}
          </Touchable>
        ))}
      </RingSplit>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 20 },
  member: { minHeight: SIZES.touchTarget, marginTop: 6 },
  badge: { alignSelf: 'flex-start', marginTop: 8 },
});
