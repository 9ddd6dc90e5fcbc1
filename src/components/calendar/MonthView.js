import { router } from 'expo-router';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { getMonthRange } from '../../dates/calendarDate';
import { getDateCountdown } from '../../dates/occurrence';
import { combineQueries } from '../../hooks/combineQueries';
import { useDayEvents, useSourcesByDate } from '../../hooks/useCalendarEvents';
import { useDateFormatter } from '../../hooks/usePreferences';
import { useToday } from '../../hooks/useToday';
import { formatCountdown } from '../../i18n/phrases';
import {
  getDotTonesByDate,
  listCalendarItems,
  listRangeEntries,
  selectDayEntries,
} from '../../services/calendarEntries';
import { toImportedItem } from '../../services/entries';
import CardList from '../common/CardList';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';
import QueryBoundary from '../common/QueryBoundary';
import RowGroup from '../common/RowGroup';
import AgendaRow from './AgendaRow';
import MonthGrid from './MonthGrid';

function EmptyDay({ date }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon="add" tone="accent" />}
        title={t('calendar.emptyDay')}
        details={[t('importantDays.add')]}
        onPress={() => router.navigate({ pathname: '/important-day/form', params: { date } })}
      />
    </RowGroup>
  );
}

/** The month grid above the virtualized agenda of `selectedDate`. */
export default function MonthView({ profile, members, importantDays, selectedDate, onSelectDate }) {
  const { t } = useTranslation();
  const today = useToday();
  const { formatMonthAndYear, formatNearDate } = useDateFormatter();
  const { firstDate, lastDate } = getMonthRange(selectedDate);
  const monthQuery = useSourcesByDate(firstDate, lastDate);
  const dayQuery = useDayEvents(selectedDate);

  const items = useMemo(
    () => listCalendarItems({ profile, members, importantDays }),
    [profile, members, importantDays],
  );
  const monthEntries = useMemo(
    () => listRangeEntries(items, firstDate, lastDate),
    [items, firstDate, lastDate],
  );
  const sourcesByDate = monthQuery.data;
  const dotTonesByDate = useMemo(
    () => getDotTonesByDate({ entries: monthEntries, sourcesByDate, firstDate, lastDate }),
    [monthEntries, sourcesByDate, firstDate, lastDate],
  );
  const agendaEntries = [
    ...selectDayEntries(monthEntries, selectedDate),
    ...(dayQuery.data ?? []).map(toImportedItem),
  ];

  const shiftMonth = useCallback(
    (monthOffset) => {
      const month = getMonthRange(firstDate, monthOffset);
      onSelectDate(month.firstDate <= today && today <= month.lastDate ? today : month.firstDate);
      AccessibilityInfo.announceForAccessibility(formatMonthAndYear(month.firstDate));
    },
    [firstDate, formatMonthAndYear, onSelectDate, today],
  );

  const agenda = {
    key: 'agenda',
    title: formatNearDate(selectedDate, 'long'),
    note: formatCountdown(t, getDateCountdown(selectedDate, today)),
    data: agendaEntries,
  };

  return (
    <CardList
      sections={[agenda]}
      keyExtractor={(entry) => entry.id}
      renderRow={(entry) => <AgendaRow entry={entry} />}
      initialNumToRender={6}
      windowSize={2}
      ListHeaderComponent={
        <MonthGrid
          selectedDate={selectedDate}
          dotTonesByDate={dotTonesByDate}
          onSelectDate={onSelectDate}
          onShiftMonth={shiftMonth}
        />
      }
      ListFooterComponent={
        <QueryBoundary query={combineQueries({ monthQuery, dayQuery })}>
          {() => agendaEntries.length === 0 && <EmptyDay date={selectedDate} />}
        </QueryBoundary>
      }
    />
  );
}
