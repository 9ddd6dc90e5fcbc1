import { router } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useToday';
import { selectHomeEntries } from '../../services/homeEntries';
import EmptyState from '../common/EmptyState';
import RowGroup from '../common/RowGroup';
import EntryRow from '../entries/EntryRow';
import { openEntry } from '../entries/entryRoutes';
import { TILES_BY_IMPORTANT_DAY_TYPE } from '../entries/entryTiles';

const EMPTY_TILES = [
  { icon: 'gift-outline', tone: 'rose' },
  TILES_BY_IMPORTANT_DAY_TYPE.trip,
  TILES_BY_IMPORTANT_DAY_TYPE.exam,
];

export default function UpcomingList({ members, importantDays, holidays }) {
  const { t } = useTranslation();
  const today = useToday();
  const entries = useMemo(
    () => selectHomeEntries({ members, importantDays, holidays }, today),
    [members, importantDays, holidays, today],
  );

  if (entries.length === 0) {
    return (
      <EmptyState
        tiles={EMPTY_TILES}
        title={t('home.emptyTitle')}
        message={t('home.emptyMessage')}
        actions={[
          { label: t('family.add'), onPress: () => router.navigate('/member/form') },
          { label: t('importantDays.add'), onPress: () => router.navigate('/important-day/form') },
        ]}
      />
    );
  }
  return (
    <RowGroup testID="upcoming-list">
      {entries.map((entry) => (
        <EntryRow key={entry.id} entry={entry} onPress={() => openEntry(entry)} />
      ))}
    </RowGroup>
  );
}
