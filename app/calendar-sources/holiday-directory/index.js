import QueryBoundary from '../../../src/components/common/QueryBoundary';
import StackScreen from '../../../src/components/common/StackScreen';
import CountryList from '../../../src/components/holidays/CountryList';
import { combineQueries } from '../../../src/hooks/combineQueries';
import { useCalendarSources } from '../../../src/hooks/useCalendarSources';
import { useHolidayDirectory } from '../../../src/hooks/useHolidayDirectory';
import { useProfile } from '../../../src/hooks/useProfile';

export default function HolidayDirectoryScreen() {
  const query = combineQueries({
    entries: useHolidayDirectory(),
    sources: useCalendarSources(),
    profile: useProfile(),
  });

  return (
    <QueryBoundary query={query} Frame={StackScreen}>
      {(data) => <CountryList {...data} />}
    </QueryBoundary>
  );
}
