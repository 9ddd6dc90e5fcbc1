import { useTranslation } from 'react-i18next';
import { useDateFormatter } from '../../hooks/usePreferences';
import { joinDetails } from '../../i18n/phrases';
import ListRow from '../common/ListRow';
import { formatYearCount } from './entryPhrases';
import EntryTile from './EntryTile';

/** A row with the date and countdown of `entry`. */
export default function EntryRow({ entry, onPress, onDelete }) {
  const { t } = useTranslation();
  const { formatDateRange } = useDateFormatter();
  const details = [formatYearCount(t, entry), formatDateRange(entry.occurrence, 'short')];
  return (
    <ListRow
      leading={<EntryTile entry={entry} />}
      title={entry.title}
      isStarred={entry.record.starred}
      details={entry.kind === 'member' ? [joinDetails(details)] : details}
      countdown={entry.occurrence}
      onPress={onPress}
      onDelete={onDelete}
    />
  );
}
