import { useTranslation } from 'react-i18next';
import TabScreen from '../common/TabScreen';

/** The Family tab while it has no list to show. */
export default function FamilyTabFrame({ children }) {
  const { t } = useTranslation();
  return (
    <TabScreen title={t('common.tabs.family')} subtitle={t('family.tagline')}>
      {children}
    </TabScreen>
  );
}
