import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import EmptyState from '../common/EmptyState';
import { TILES_BY_IMPORTANT_DAY_TYPE } from '../entries/entryTiles';
import ImportantDaysTabFrame from './ImportantDaysTabFrame';

const TILES = ['anniversary', 'trip', 'exam'].map((type) => TILES_BY_IMPORTANT_DAY_TYPE[type]);

export default function EmptyImportantDays() {
  const { t } = useTranslation();
  const openEditor = () => router.navigate('/important-day/form');
  return (
    <ImportantDaysTabFrame>
      <EmptyState
        tiles={TILES}
        title={t('importantDays.emptyTitle')}
        message={t('importantDays.emptyMessage')}
        actions={[{ label: t('importantDays.add'), onPress: openEditor }]}
      />
    </ImportantDaysTabFrame>
  );
}
