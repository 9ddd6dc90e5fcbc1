import { useTranslation } from 'react-i18next';
import { useDateFormatter } from '../../hooks/usePreferences';
import { useTimeZone } from '../../hooks/useToday';
import { joinDetails } from '../../i18n/phrases';
import ListRow from '../common/ListRow';
import { formatYearCount } from '../entries/entryPhrases';
import { openEntry } from '../entries/entryRoutes';
import EntryTile from '../entries/EntryTile';
import { formatEventTime, formatEventTitle } from './eventPhrases';

function formatBirthdayTitle(t, { kind, title, occurrence: { yearCount } }) {
  const values = { name: title, age: yearCount };
  if (yearCount === null) return t('calendar.birthdays.member.birthday', values);
  return t(`calendar.birthdays.${kind}.${yearCount === 0 ? 'born' : 'turns'}`, values);
}

/** Returns `{title, details}`. */
function describeEntry(formatContext, entry) {
  const { t, dateFormatter } = formatContext;
  const { kind, record, occurrence } = entry;
  if (kind === 'importedEvent') {
    const details = [formatEventTime(formatContext, record), record.source.name];
    return { title: formatEventTitle(t, record), details };
  }
  if (kind === 'importantDay') {
    const details = [
      formatYearCount(t, entry) ?? t(`importantDays.types.${record.type}`),
      occurrence.startDate !== occurrence.endDate && dateFormatter.formatDateRange(occurrence),
    ];
    return { title: record.title, details };
  }
  const details =
    kind === 'member'
      ? [t('common.tabs.family'), record.relationship]
      : [t('age.myBirthday.title')];
  return { title: formatBirthdayTitle(t, entry), details };
}

export default function AgendaRow({ entry }) {
  const { t } = useTranslation();
  const dateFormatter = useDateFormatter();
  const timeZone = useTimeZone();
  const { title, details } = describeEntry({ t, dateFormatter, timeZone }, entry);
  return (
    <ListRow
      leading={<EntryTile entry={entry} />}
      title={title}
      isStarred={entry.record.starred}
      details={[joinDetails(details)]}
      onPress={() => openEntry(entry)}
    />
  );
}
