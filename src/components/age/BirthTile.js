import { useTranslation } from 'react-i18next';
import { getWeekday } from '../../dates/calendarDate';
import { useDateFormatter } from '../../hooks/usePreferences';
import StatTile from '../common/StatTile';

export default function BirthTile({ birthDate }) {
  const { t } = useTranslation();
  const { formatDate, weekdayNames } = useDateFormatter();
  return (
    <StatTile
      icon="gift-outline"
      label={t('age.bornOn', { weekday: weekdayNames[getWeekday(birthDate)] })}
      value={formatDate(birthDate, 'plain')}
    />
  );
}
