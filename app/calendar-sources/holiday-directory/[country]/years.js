import { useLocalSearchParams } from 'expo-router';
import QueryBoundary from '../../../../src/components/common/QueryBoundary';
import StackScreen from '../../../../src/components/common/StackScreen';
import HolidayImportForm from '../../../../src/components/holidays/HolidayImportForm';
import { combineQueries } from '../../../../src/hooks/combineQueries';
import { useCalendarSources } from '../../../../src/hooks/useCalendarSources';
import { useImportableEntry } from '../../../../src/hooks/useHolidayDirectory';

export default function HolidayYearsScreen() {
  const { country, region = null } = useLocalSearchParams();
  const query = combineQueries({
    entry: useImportableEntry(country, region),
    sources: useCalendarSources(),
  });

  return (
    <QueryBoundary query={query} Frame={StackScreen}>
      {(data) => <HolidayImportForm {...data} region={region} />}
    </QueryBoundary>
  );
}
