import { useTranslation } from 'react-i18next';
import EmptyState from './EmptyState';

const TILES_BY_CODE = {
  read: { icon: 'alert-circle-outline', tone: 'danger' },
  open: { icon: 'lock-closed-outline', tone: 'danger' },
  crash: { icon: 'thunderstorm-outline', tone: 'danger' },
  newerData: { icon: 'arrow-up-circle-outline', tone: 'amber' },
  missingRecord: { icon: 'search-outline', tone: 'accent' },
  unknownRoute: { icon: 'compass-outline', tone: 'accent' },
};

/** `code` is a key of `TILES_BY_CODE` and names the text under `failures`. */
export default function FailureState({ code, onRetry, onGoHome }) {
  const { t } = useTranslation();
  const actions = [
    onRetry && { label: t('common.retry'), onPress: onRetry },
    onGoHome && { label: t('failures.goHome'), onPress: onGoHome },
  ];
  return (
    <EmptyState
      tiles={[TILES_BY_CODE[code]]}
      title={t(`failures.${code}.title`)}
      message={t(`failures.${code}.message`)}
      actions={actions.filter(Boolean)}
    />
  );
}
