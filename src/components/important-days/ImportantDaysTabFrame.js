import { useTranslation } from 'react-i18next';
import TabScreen from '../common/TabScreen';

/** The Important Days tab while it has no list to show. */
export default function ImportantDaysTabFrame({ children }) {
  const { t } = useTranslation();
  return (
    <TabScreen title={t('common.tabs.importantDays')} subtitle={t('importantDays.subtitle.empty')}>
      {children}
    </TabScreen>
  );
}
