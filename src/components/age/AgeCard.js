import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getAge, getBirthdaySchedule } from '../../dates/age';
import { getNextOccurrence } from '../../dates/occurrence';
import { useDateFormatter } from '../../hooks/usePreferences';
import { useToday } from '../../hooks/useToday';
import { formatAge, formatMonthsAndDays, formatTurningAge } from '../../i18n/phrases';
import { useIsCompact } from '../../theme/useLayout';
import AppText from '../common/AppText';
import CountdownRing from '../common/CountdownRing';
import GradientCard, {
  GradientDivider,
  GradientFigure,
  GradientOverline,
  GradientStat,
} from '../common/GradientCard';
import RingSplit from '../common/RingSplit';
import { toReferenceCountdown } from './referenceCountdown';

function formatTurningLabel(t, subject, { status, yearCount }) {
  if (yearCount === 0) return formatTurningAge(t, { status, yearCount });
  return t(`age.${subject}.${status === 'today' ? 'turnsToday' : 'turns'}`, { age: yearCount });
}

/** The age on `referenceDate` and the next birthday. `subject` is 'own' or 'other'. */
export default function AgeCard({ birthDate, referenceDate, subject, title }) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const today = useToday();
  const { formatNearDate } = useDateFormatter();
  const age = getAge(birthDate, referenceDate);
  const schedule = getBirthdaySchedule({ birthDate });
  const occurrence = toReferenceCountdown(
    getNextOccurrence(schedule, referenceDate),
    referenceDate,
    today,
  );
  const isBirthday = occurrence.dayCount === 0;

  return (
    <GradientCard isCelebrating={isBirthday}>
      <RingSplit ring={<CountdownRing schedule={schedule} occurrence={occurrence} />}>
        <GradientOverline isCelebrating={isBirthday}>
          {title ?? t(`age.${subject}.${isBirthday ? 'birthdayTitle' : 'title'}`)}
        </GradientOverline>
        <View accessible aria-label={formatAge(t, age)}>
          <GradientFigure value={age.years} unit={t('dates.units.years', { count: age.years })} />
          <AppText variant={isCompact ? 'label' : 'body'} color="onGradientMuted">
            {formatMonthsAndDays(t, age)}
          </AppText>
        </View>
      </RingSplit>
      <GradientDivider />
      <View accessible style={styles.stats}>
        <GradientStat
          value={t('common.number', { count: age.totalDays })}
          label={t('age.daysLived', { count: age.totalDays })}
          style={styles.stat}
        />
        <GradientStat
          value={formatNearDate(occurrence.startDate, 'short')}
          label={formatTurningLabel(t, subject, occurrence)}
          style={styles.stat}
        />
      </View>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  stats: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  stat: { flexGrow: 1, maxWidth: '100%' },
});
