import { useTranslation } from 'react-i18next';
import { formatFieldError } from '../../i18n/phrases';
import { validateCapacity } from '../../services/calendar/sources';
import EmptyState from '../common/EmptyState';
import Notice from '../common/Notice';
import { EMPTY_SOURCE_TILES } from '../entries/entryTiles';
import SourceCard from './SourceCard';

export default function SourceList({ sources }) {
  const { t } = useTranslation();
  const capacityError = validateCapacity(sources);

  if (sources.length === 0) {
    return (
      <EmptyState
        tiles={EMPTY_SOURCE_TILES}
        title={t('sources.emptyTitle')}
        message={t('sources.emptyMessage')}
      />
    );
  }
  return (
    <>
      {capacityError && <Notice tone="amber" message={formatFieldError(t, capacityError)} />}
      {sources.map((source) => (
        <SourceCard key={source.id} source={source} />
      ))}
    </>
  );
}
