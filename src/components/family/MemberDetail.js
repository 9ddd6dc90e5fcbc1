import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { getAge } from '../../dates/age';
import { getWeekday } from '../../dates/calendarDate';
import { useDateFormatter } from '../../hooks/usePreferences';
import { useToday } from '../../hooks/useToday';
import { toMemberItem, toNextEntry } from '../../services/entries';
import BirthTile from '../age/BirthTile';
import MilestoneList from '../age/MilestoneList';
import Button from '../common/Button';
import DetailCard from '../common/DetailCard';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';
import NoteCard from '../common/NoteCard';
import RowGroup from '../common/RowGroup';
import StackScreen from '../common/StackScreen';
import StatTile, { StatTileRow } from '../common/StatTile';
import { formatNextBirthday } from './memberPhrases';
import NextBirthdayList from './NextBirthdayList';

function listAgeStats(t, age) {
  return ['years', 'months', 'days'].map((unit) => ({
    value: age[unit],
    label: t(`dates.units.${unit}`, { count: age[unit] }),
  }));
}

function BirthdayTiles({ entry, age }) {
  const { t } = useTranslation();
  const { formatDate, weekdayNames } = useDateFormatter();
  const { birthDate } = entry.record;

  if (age) {
    return (
      <StatTileRow>
        <StatTile
          icon="sunny-outline"
          label={t('age.daysLivedLabel')}
          value={t('common.number', { count: age.totalDays })}
        />
        <BirthTile birthDate={birthDate} />
      </StatTileRow>
    );
  }
  return (
    <StatTileRow>
      <StatTile
        icon="gift-outline"
        label={t('age.birthday')}
        value={formatDate(birthDate, 'monthDay')}
      />
      <StatTile
        icon="calendar-outline"
        label={t('family.detail.fallsOn')}
        value={weekdayNames[getWeekday(entry.occurrence.startDate)]}
      />
    </StatTileRow>
  );
}

export default function MemberDetail({ member }) {
  const { t } = useTranslation();
  const today = useToday();
  const { formatDate } = useDateFormatter();
  const entry = toNextEntry(toMemberItem(member), today);
  const { schedule, occurrence } = entry;
  const age = member.yearUnknown ? null : getAge(member.birthDate, today);
  const openEditor = () => router.navigate({ pathname: '/member/form', params: { id: member.id } });

  return (
    <StackScreen
      actions={<Button label={t('common.edit')} variant="outline" onPress={openEditor} />}
    >
      <DetailCard
        title={member.name}
        subtitle={member.relationship}
        schedule={schedule}
        occurrence={occurrence}
        caption={formatNextBirthday(t, occurrence, formatDate(occurrence.startDate, 'longNoYear'))}
        stats={age ? listAgeStats(t, age) : []}
      />
      <BirthdayTiles entry={entry} age={age} />
      {member.notes !== '' && <NoteCard label={t('family.editor.notes')} text={member.notes} />}
      {age ? (
        <MilestoneList birthDate={member.birthDate} referenceDate={today} />
      ) : (
        <RowGroup>
          <ListRow
            leading={<IconTile icon="add" tone="accent" />}
            title={t('family.detail.addYear')}
            details={[t('family.detail.addYearDetail')]}
            onPress={openEditor}
          />
        </RowGroup>
      )}
      <NextBirthdayList entry={entry} />
    </StackScreen>
  );
}
