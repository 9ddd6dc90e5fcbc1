import { useTranslation } from 'react-i18next';
import { useDateFormatter } from '../../hooks/usePreferences';
import { useToday } from '../../hooks/useToday';
import { joinDetails } from '../../i18n/phrases';
import ListRow from '../common/ListRow';
import Avatar from '../entries/Avatar';
import { formatCurrentAge, formatNextBirthday } from './memberPhrases';

export default function MemberRow({ entry, onPress, onDelete }) {
  const { t } = useTranslation();
  const today = useToday();
  const { formatDate } = useDateFormatter();
  const { record: member, occurrence } = entry;
  return (
    <ListRow
      leading={<Avatar member={member} />}
      title={member.name}
      details={[
        joinDetails([member.relationship, formatCurrentAge(t, member, today)]),
        formatNextBirthday(t, occurrence, formatDate(occurrence.startDate, 'shortNoYear')),
      ]}
      countdown={occurrence}
      onPress={onPress}
      onDelete={onDelete}
    />
  );
}
