import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { countDays } from '../../dates/calendarDate';
import { getDateCountdown } from '../../dates/occurrence';
import { useSaveImportantDay } from '../../hooks/useImportantDays';
import { useDateFormatter } from '../../hooks/usePreferences';
import { useToday } from '../../hooks/useToday';
import { formatCountdown, formatWeeksAndDays } from '../../i18n/phrases';
import { toImportantDayItem, toNextEntry } from '../../services/entries';
import Button from '../common/Button';
import DetailCard from '../common/DetailCard';
import IconButton from '../common/IconButton';
import NoteCard from '../common/NoteCard';
import Notice from '../common/Notice';
import RowGroup from '../common/RowGroup';
import StackScreen from '../common/StackScreen';
import ValueRow from '../common/ValueRow';
import { formatYearCount } from '../entries/entryPhrases';

function ImportantDayFacts({ entry: { record, occurrence } }) {
  const { t } = useTranslation();
  const today = useToday();
  const { formatDate } = useDateFormatter();
  const { startDate, endDate, status, dayCount, yearCount } = occurrence;
  const lastDayCountdown = getDateCountdown(endDate, today);
  const durationDayCount = countDays(startDate, endDate) + 1;

  return (
    <RowGroup>
      <ValueRow
        label={t('importantDays.detail.countdown')}
        value={formatCountdown(t, occurrence)}
      />
      {dayCount > 0 && (
        <ValueRow
          label={t('importantDays.detail.inWeeks')}
          value={formatWeeksAndDays(t, dayCount)}
        />
      )}
      {status === 'ongoing' && (
        <ValueRow
          label={t('importantDays.detail.ends')}
          value={formatCountdown(t, lastDayCountdown)}
        />
      )}
      <ValueRow label={t('importantDays.detail.date')} value={formatDate(startDate, 'short')} />
      {durationDayCount > 1 && (
        <ValueRow
          label={t('importantDays.detail.length')}
          value={t('dates.days', { count: durationDayCount })}
        />
      )}
      {record.repeatsYearly && (
        <ValueRow
          label={t('importantDays.detail.repeats')}
          value={t('importantDays.detail.yearly')}
        />
      )}
      {yearCount > 0 && (
        <ValueRow
          label={t('importantDays.detail.since')}
          value={formatDate(record.date, 'short')}
        />
      )}
    </RowGroup>
  );
}

export default function ImportantDayDetail({ importantDay }) {
  const { t } = useTranslation();
  const today = useToday();
  const { formatDateRange } = useDateFormatter();
  const saveImportantDay = useSaveImportantDay();
  const entry = toNextEntry(toImportantDayItem(importantDay), today);
  const { id, title, type, starred, note } = importantDay;

  const actions = (
    <>
      <IconButton
        icon={starred ? 'star' : 'star-outline'}
        color={starred ? 'amber' : 'text'}
        label={t(starred ? 'importantDays.detail.unstar' : 'importantDays.detail.star')}
        onPress={() => saveImportantDay.mutate({ ...importantDay, starred: !starred })}
      />
      <Button
        label={t('common.edit')}
        variant="outline"
        onPress={() => router.navigate({ pathname: '/important-day/form', params: { id } })}
      />
    </>
  );

  return (
    <StackScreen actions={actions}>
      {saveImportantDay.isError && <Notice tone="danger" message={t('failures.change')} />}
      <DetailCard
        title={title}
        subtitle={formatYearCount(t, entry) ?? t(`importantDays.types.${type}`)}
        schedule={entry.schedule}
        occurrence={entry.occurrence}
        caption={formatDateRange(entry.occurrence, 'long')}
      />
      <ImportantDayFacts entry={entry} />
      {note !== '' && <NoteCard label={t('importantDays.editor.note')} text={note} />}
    </StackScreen>
  );
}
