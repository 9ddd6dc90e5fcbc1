import { useTranslation } from 'react-i18next';
import { getEventSpan } from '../../dates/eventSpan';
import { getNextOccurrence } from '../../dates/occurrence';
import { useDateFormatter } from '../../hooks/usePreferences';
import { useTimeZone, useToday } from '../../hooks/useToday';
import { formatCountdown } from '../../i18n/phrases';
import AppText from '../common/AppText';
import DetailCard from '../common/DetailCard';
import NoteCard from '../common/NoteCard';
import RowGroup from '../common/RowGroup';
import StackScreen from '../common/StackScreen';
import ValueRow from '../common/ValueRow';
import { formatEventTime, formatEventTitle } from './eventPhrases';

export default function CalendarEventDetail({ event }) {
  const { t } = useTranslation();
  const today = useToday();
  const timeZone = useTimeZone();
  const dateFormatter = useDateFormatter();
  const { startDate, endDate } = getEventSpan(event, timeZone);
  const schedule = { date: startDate, endDate };
  const occurrence = getNextOccurrence(schedule, today);

  return (
    <StackScreen>
      <DetailCard
        title={formatEventTitle(t, event)}
        subtitle={t(`sources.kinds.${event.source.kind}`)}
        schedule={schedule}
        occurrence={occurrence}
        caption={dateFormatter.formatDateRange(occurrence, 'long')}
      />
      <RowGroup>
        <ValueRow
          label={t('calendar.event.when')}
          value={formatEventTime({ t, dateFormatter, timeZone }, event)}
        />
        <ValueRow label={t('calendar.event.countdown')} value={formatCountdown(t, occurrence)} />
        <ValueRow label={t('calendar.event.calendar')} value={event.source.name} />
      </RowGroup>
      {event.note !== null && <NoteCard label={t('calendar.event.note')} text={event.note} />}
      <AppText variant="caption" color="textMuted" align="center">
        {t('calendar.event.readOnly')}
      </AppText>
    </StackScreen>
  );
}
