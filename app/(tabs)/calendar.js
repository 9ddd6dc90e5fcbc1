import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import MonthView from '../../src/components/calendar/MonthView';
import SourcesSheet from '../../src/components/calendar/SourcesSheet';
import Button from '../../src/components/common/Button';
import IconButton from '../../src/components/common/IconButton';
import QueryBoundary from '../../src/components/common/QueryBoundary';
import TabScreen from '../../src/components/common/TabScreen';
import { combineQueries } from '../../src/hooks/combineQueries';
import { useCalendarSources } from '../../src/hooks/useCalendarSources';
import { useFamilyMembers } from '../../src/hooks/useFamilyMembers';
import { useImportantDays } from '../../src/hooks/useImportantDays';
import { useProfile } from '../../src/hooks/useProfile';
import { useToday } from '../../src/hooks/useToday';

export default function CalendarScreen() {
  const { t } = useTranslation();
  const today = useToday();
  // Null follows today across midnight.
  const [selectedDate, setSelectedDate] = useState(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const sourcesQuery = useCalendarSources();
  const recordsQuery = combineQueries({
    profile: useProfile(),
    members: useFamilyMembers(),
    importantDays: useImportantDays(),
  });
  const shownCount = sourcesQuery.data?.filter((source) => source.visible).length ?? 0;

  const actions = (
    <>
      <Button label={t('calendar.today')} variant="outline" onPress={() => setSelectedDate(null)} />
      <IconButton
        icon="layers-outline"
        label={t('calendar.sheet.open')}
        onPress={() => setIsSheetOpen(true)}
      />
    </>
  );

  return (
    <TabScreen
      title={t('common.tabs.calendar')}
      subtitle={t('calendar.shown', { count: shownCount })}
      actions={actions}
      // The month view scrolls itself; the failure state does not.
      isScrollable={recordsQuery.isError}
    >
      <QueryBoundary query={recordsQuery}>
        {(records) => (
          <MonthView
            {...records}
            selectedDate={selectedDate ?? today}
            onSelectDate={setSelectedDate}
          />
        )}
      </QueryBoundary>
      {isSheetOpen && (
        <SourcesSheet sourcesQuery={sourcesQuery} onClose={() => setIsSheetOpen(false)} />
      )}
    </TabScreen>
  );
}
