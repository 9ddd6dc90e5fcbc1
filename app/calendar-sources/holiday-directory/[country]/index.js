import { useLocalSearchParams } from 'expo-router';
import QueryBoundary from '../../../../src/components/common/QueryBoundary';
import StackScreen from '../../../../src/components/common/StackScreen';
import RegionList from '../../../../src/components/holidays/RegionList';
import { combineQueries } from '../../../../src/hooks/combineQueries';
import { useCalendarSources } from '../../../../src/hooks/useCalendarSources';
import { useDirectoryEntry } from '../../../../src/hooks/useHolidayDirectory';

export default function HolidayRegionsScreen() {
  const { country } = useLocalSearchParams();
  const query = combineQueries({
    entry: useDirectoryEntry(country),
    sources: useCalendarSources(),
  });

  return (
    <QueryBoundary query={query} Frame={StackScreen}>
      {(data) => <RegionList {...data} />}
    </QueryBoundary>
  );
}
