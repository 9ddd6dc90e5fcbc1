import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnIncrease } from '../../hooks/useOnIncrease';
import { useSearch } from '../../hooks/useSearch';
import { useToday } from '../../hooks/useToday';
import { listSortedEntries, toImportantDayItem } from '../../services/entries';
import {
  filterImportantDayEntries,
  getImportantDaySearchText,
} from '../../services/importantDayEntries';
import EmptyState from '../common/EmptyState';
import FloatingButton from '../common/FloatingButton';
import SearchableTabScreen from '../common/SearchableTabScreen';
import EntryList from '../entries/EntryList';
import EntryRow from '../entries/EntryRow';
import DeleteImportantDayDialog from './DeleteImportantDayDialog';
import ImportantDayFilters from './ImportantDayFilters';

const NO_FILTERS = { type: null, isStarredOnly: false };

function NoResults({ period, isFiltered, onClearFilters }) {
  const { t } = useTranslation();
  if (!isFiltered) {
    return (
      <EmptyState
        tiles={[{ icon: 'time-outline', tone: 'accent' }]}
        title={t(`importantDays.emptyPeriod.${period}.title`)}
        message={t(`importantDays.emptyPeriod.${period}.message`)}
      />
    );
  }
  return (
    <EmptyState
      tiles={[{ icon: 'search-outline', tone: 'accent' }]}
      title={t('importantDays.noResultsTitle')}
      message={t('importantDays.noResultsMessage')}
      actions={[{ label: t('importantDays.clearFilters'), onPress: onClearFilters }]}
    />
  );
}

export default function ImportantDayList({ importantDays, period, onChangePeriod }) {
  const { t } = useTranslation();
  const today = useToday();
  const [filters, setFilters] = useState(NO_FILTERS);
  const [dayToDelete, setDayToDelete] = useState(null);
  const entries = useMemo(
    () => listSortedEntries(importantDays.map(toImportantDayItem), today),
    [importantDays, today],
  );
  const search = useSearch(entries, getImportantDaySearchText);
  const visibleEntries = useMemo(
    () => filterImportantDayEntries(search.results, { ...filters, period }),
    [search.results, filters, period],
  );
  const isFiltered = search.isActive || filters.type !== null || filters.isStarredOnly;

  function clearFilters() {
    setFilters(NO_FILTERS);
    search.setQuery(null);
  }
  // A new day that the filters hid would look like a failed save.
  useOnIncrease(importantDays.length, clearFilters);

  return (
    <SearchableTabScreen
      title={t('common.tabs.importantDays')}
      subtitle={t(`importantDays.subtitle.${period}`, { count: visibleEntries.length })}
      searchLabel={t('importantDays.search')}
      search={search}
    >
      <ImportantDayFilters
        period={period}
        onChangePeriod={onChangePeriod}
        filters={filters}
        onChangeFilters={setFilters}
      />
      <EntryList
        key={JSON.stringify([period, filters, search.term])}
        entries={visibleEntries}
        Row={EntryRow}
        emptyState={
          <NoResults period={period} isFiltered={isFiltered} onClearFilters={clearFilters} />
        }
        onDelete={(entry) => setDayToDelete(entry.record)}
      />
      <FloatingButton
        label={t('importantDays.add')}
        onPress={() => router.navigate('/important-day/form')}
      />
      {dayToDelete && (
        <DeleteImportantDayDialog
          importantDay={dayToDelete}
          onDeleted={() => setDayToDelete(null)}
          onCancel={() => setDayToDelete(null)}
        />
      )}
    </SearchableTabScreen>
  );
}
