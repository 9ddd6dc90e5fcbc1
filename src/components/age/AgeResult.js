import { useTranslation } from 'react-i18next';
import { getAge } from '../../dates/age';
import { splitIntoWeeks } from '../../dates/period';
import StatTile, { StatTileRow } from '../common/StatTile';
import AgeCard from './AgeCard';
import BirthTile from './BirthTile';
import MilestoneList from './MilestoneList';

/** Everything that follows from `birthDate` on `referenceDate`. */
export default function AgeResult({ birthDate, referenceDate, subject, title, milestoneNote }) {
  const { t } = useTranslation();
  const { weeks } = splitIntoWeeks(getAge(birthDate, referenceDate).totalDays);
  return (
    <>
      <AgeCard
        birthDate={birthDate}
        referenceDate={referenceDate}
        subject={subject}
        title={title}
      />
      <StatTileRow>
        <StatTile
          icon="hourglass-outline"
          label={t('age.weeksLivedLabel')}
          value={t('common.number', { count: weeks })}
        />
        <BirthTile birthDate={birthDate} />
      </StatTileRow>
      <MilestoneList birthDate={birthDate} referenceDate={referenceDate} note={milestoneNote} />
    </>
  );
}
