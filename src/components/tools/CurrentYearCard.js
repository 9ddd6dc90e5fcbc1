import { useTranslation } from 'react-i18next';
import { MIN_DATE, countDays, isLeapYear, joinDate, splitDate } from '../../dates/calendarDate';
import { getNextOccurrence } from '../../dates/occurrence';
import { useToday } from '../../hooks/useToday';
import AppText from '../common/AppText';
import CountdownRing from '../common/CountdownRing';
import GradientCard, { GradientOverline } from '../common/GradientCard';
import RingSplit from '../common/RingSplit';

const NEW_YEAR_SCHEDULE = { date: MIN_DATE, repeatsYearly: true };

export default function CurrentYearCard() {
  const { t } = useTranslation();
  const today = useToday();
  const { year } = splitDate(today);
  const occurrence = getNextOccurrence(NEW_YEAR_SCHEDULE, today);

  return (
    <GradientCard>
      <RingSplit ring={<CountdownRing schedule={NEW_YEAR_SCHEDULE} occurrence={occurrence} />}>
        <GradientOverline>{t('tools.year.title')}</GradientOverline>
        <AppText variant="title" color="onGradient">
          {t('tools.year.dayNumber', { day: countDays(joinDate(year, 1, 1), today) + 1 })}
        </AppText>
        <AppText color="onGradientMuted">
          {t('tools.year.dayTotal', { dayCount: isLeapYear(year) ? 366 : 365, year })}
        </AppText>
      </RingSplit>
    </GradientCard>
  );
}
