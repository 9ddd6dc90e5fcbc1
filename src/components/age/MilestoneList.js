import { useTranslation } from 'react-i18next';
import { listNextMilestones } from '../../dates/milestones';
import { getDateCountdown } from '../../dates/occurrence';
import { useDateFormatter } from '../../hooks/usePreferences';
import { useToday } from '../../hooks/useToday';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import SectionHeading from '../common/SectionHeading';
import { toReferenceCountdown } from './referenceCountdown';

const ICONS_BY_KIND = { birthday: 'sparkles-outline', days: 'sunny-outline' };

export default function MilestoneList({ birthDate, referenceDate, note }) {
  const { t } = useTranslation();
  const today = useToday();
  const { formatDate } = useDateFormatter();
  return (
    <>
      <SectionHeading title={t('age.milestones.title')} note={note} />
      <RowGroup>
        {listNextMilestones(birthDate, referenceDate).map(({ kind, count, date }) => (
          <ListRow
            key={kind}
            leading={<IconTile icon={ICONS_BY_KIND[kind]} tone="amber" />}
            title={t(`age.milestones.${kind}`, { count, ordinal: kind === 'birthday' })}
            details={[formatDate(date, 'short')]}
            countdown={toReferenceCountdown(
              getDateCountdown(date, referenceDate),
              referenceDate,
              today,
            )}
          />
        ))}
      </RowGroup>
    </>
  );
}
