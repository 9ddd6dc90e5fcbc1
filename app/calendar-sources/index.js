import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import OfflineNotice from '../../src/components/calendar-sources/OfflineNotice';
import SourceList from '../../src/components/calendar-sources/SourceList';
import Button from '../../src/components/common/Button';
import QueryBoundary from '../../src/components/common/QueryBoundary';
import StackScreen from '../../src/components/common/StackScreen';
import { useCalendarSources } from '../../src/hooks/useCalendarSources';

export default function CalendarSourcesScreen() {
  const { t } = useTranslation();
  const sourcesQuery = useCalendarSources();

  const footer = (
    <>
      <Button
        label={t('holidays.title')}
        onPress={() => router.navigate('/calendar-sources/holiday-directory')}
      />
      <Button
        label={t('sources.addFeed')}
        variant="secondary"
        onPress={() => router.navigate('/calendar-sources/add-ics')}
      />
    </>
  );

  return (
    <StackScreen title={t('sources.title')} footer={footer}>
      <OfflineNotice />
      <QueryBoundary query={sourcesQuery}>
        {(sources) => <SourceList sources={sources} />}
      </QueryBoundary>
    </StackScreen>
  );
}
