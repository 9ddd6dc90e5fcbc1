import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnIncrease } from '../../hooks/useOnIncrease';
import { useSearch } from '../../hooks/useSearch';
import { useToday } from '../../hooks/useToday';
import { listSortedEntries, toMemberItem } from '../../services/entries';
import {
  getMemberSearchText,
  selectNextBirthdays,
  selectRecentBirthdays,
} from '../../services/familyEntries';
import EmptyState from '../common/EmptyState';
import FloatingButton from '../common/FloatingButton';
import SearchableTabScreen from '../common/SearchableTabScreen';
import EntryList from '../entries/EntryList';
import DeleteMemberDialog from './DeleteMemberDialog';
import MemberRow from './MemberRow';
import NextBirthdayCard from './NextBirthdayCard';
import RecentBirthdays from './RecentBirthdays';

export default function FamilyList({ members }) {
  const { t } = useTranslation();
  const today = useToday();
  const [memberToDelete, setMemberToDelete] = useState(null);
  const entries = useMemo(
    () => listSortedEntries(members.map(toMemberItem), today),
    [members, today],
  );
  const search = useSearch(entries, getMemberSearchText);
  // A new member that the search hid would look like a failed save.
  useOnIncrease(members.length, () => search.setQuery(null));

  const highlights = search.isActive ? null : (
    <>
      <NextBirthdayCard entries={selectNextBirthdays(entries)} />
      <RecentBirthdays entries={selectRecentBirthdays(entries, today)} />
    </>
  );
  const noResults = (
    <EmptyState
      tiles={[{ icon: 'search-outline', tone: 'accent' }]}
      title={t('family.noResultsTitle')}
      message={t('family.noResultsMessage')}
      actions={[{ label: t('common.clearSearch'), onPress: () => search.setQuery('') }]}
    />
  );

  return (
    <SearchableTabScreen
      title={t('common.tabs.family')}
      subtitle={t('family.count', { count: members.length })}
      searchLabel={t('family.search')}
      search={search}
    >
      <EntryList
        key={search.term}
        entries={search.results}
        Row={MemberRow}
        header={highlights}
        emptyState={noResults}
        onDelete={(entry) => setMemberToDelete(entry.record)}
      />
      <FloatingButton label={t('family.add')} onPress={() => router.navigate('/member/form')} />
      {memberToDelete && (
        <DeleteMemberDialog
          member={memberToDelete}
          onDeleted={() => setMemberToDelete(null)}
          onCancel={() => setMemberToDelete(null)}
        />
      )}
    </SearchableTabScreen>
  );
}
