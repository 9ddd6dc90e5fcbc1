import times from 'lodash/times';
import { useTranslation } from 'react-i18next';
import { splitDate } from '../../dates/calendarDate';
import { isMilestoneAge } from '../../dates/milestones';
import { getCountdown, getYearlyOccurrence } from '../../dates/occurrence';
import { useDateFormatter } from '../../hooks/usePreferences';
import { useToday } from '../../hooks/useToday';
import { formatTurningAge } from '../../i18n/phrases';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import SectionHeading from '../common/SectionHeading';

const BIRTHDAY_COUNT = 5;
const BIRTHDAY_TILE = { icon: 'gift-outline', tone: 'rose' };
const MILESTONE_TILE = { icon: 'sparkles-outline', tone: 'amber' };

export default function NextBirthdayList({ entry }) {
  const { t } = useTranslation();
  const today = useToday();
  const { formatDate } = useDateFormatter();
  const firstYear = splitDate(entry.occurrence.startDate).year;

  function renderBirthday(yearOffset) {
    const occurrence = getYearlyOccurrence(entry.schedule, firstYear + yearOffset);
    const countdown = getCountdown(occurrence, today);
    const { startDate, yearCount } = occurrence;
    return (
      <ListRow
        key={startDate}
        leading={<IconTile {...(isMilestoneAge(yearCount) ? MILESTONE_TILE : BIRTHDAY_TILE)} />}
        title={formatDate(startDate, 'short')}
        details={[yearCount !== null && formatTurningAge(t, { yearCount, ...countdown })]}
        countdown={countdown}
      />
    );
  }

  return (
    <>
      <SectionHeading title={t('family.detail.nextBirthdays')} />
      <RowGroup>{times(BIRTHDAY_COUNT, renderBirthday)}</RowGroup>
    </>
  );
}
