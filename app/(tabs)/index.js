import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import IconButton from '../../src/components/common/IconButton';
import QueryBoundary from '../../src/components/common/QueryBoundary';
import SectionHeading from '../../src/components/common/SectionHeading';
import TabScreen from '../../src/components/common/TabScreen';
import OwnBirthdayCard from '../../src/components/home/OwnBirthdayCard';
import UpcomingList from '../../src/components/home/UpcomingList';
import { combineQueries } from '../../src/hooks/combineQueries';
import { useUpcomingHolidays } from '../../src/hooks/useCalendarEvents';
import { useFamilyMembers } from '../../src/hooks/useFamilyMembers';
import { useImportantDays } from '../../src/hooks/useImportantDays';
import { useDateFormatter } from '../../src/hooks/usePreferences';
import { useProfile } from '../../src/hooks/useProfile';
import { useToday } from '../../src/hooks/useToday';

export default function HomeScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const { formatDate } = useDateFormatter();
  const profileQuery = useProfile();
  const recordsQuery = combineQueries({
    members: useFamilyMembers(),
    importantDays: useImportantDays(),
    holidays: useUpcomingHolidays(),
  });

  return (
    <TabScreen
      title={t('common.appName')}
      subtitle={formatDate(today, 'longNoYear')}
      actions={
        <IconButton
          icon="settings-outline"
          label={t('settings.title')}
          onPress={() => router.navigate('/settings')}
        />
      }
    >
      <QueryBoundary query={profileQuery}>
        {(profile) => <OwnBirthdayCard birthDate={profile.birthDate} />}
      </QueryBoundary>
      <SectionHeading title={t('home.comingUp')} />
      <QueryBoundary query={recordsQuery}>
        {(records) => <UpcomingList {...records} />}
      </QueryBoundary>
    </TabScreen>
  );
}
