import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../hooks/useIsOffline';
import Notice from '../common/Notice';

export default function OfflineNotice() {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  return (
    isOffline && <Notice tone="amber" icon="cloud-offline-outline" message={t('sources.offline')} />
  );
}
