import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import EmptyState from '../common/EmptyState';
import FamilyTabFrame from './FamilyTabFrame';

const TILES = [
  { icon: 'people-outline', tone: 'violet' },
  { icon: 'gift-outline', tone: 'rose' },
  { icon: 'sparkles-outline', tone: 'amber' },
];

export default function EmptyFamily() {
  const { t } = useTranslation();
  return (
    <FamilyTabFrame>
      <EmptyState
        tiles={TILES}
        title={t('family.emptyTitle')}
        message={t('family.emptyMessage')}
        actions={[{ label: t('family.add'), onPress: () => router.navigate('/member/form') }]}
      />
    </FamilyTabFrame>
  );
}
