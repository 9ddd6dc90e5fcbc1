import { useLocalSearchParams } from 'expo-router';
import CalendarEventDetail from '../../src/components/calendar/CalendarEventDetail';
import QueryBoundary from '../../src/components/common/QueryBoundary';
import StackScreen from '../../src/components/common/StackScreen';
import { useCalendarEvent } from '../../src/hooks/useCalendarEvents';

export default function CalendarEventScreen() {
  const { id } = useLocalSearchParams();
  const eventQuery = useCalendarEvent(id);

  return (
    <QueryBoundary query={eventQuery} Frame={StackScreen}>
      {(event) => <CalendarEventDetail event={event} />}
    </QueryBoundary>
  );
}
