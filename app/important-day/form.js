import { useLocalSearchParams } from 'expo-router';
import QueryBoundary from '../../src/components/common/QueryBoundary';
import StackScreen from '../../src/components/common/StackScreen';
import ImportantDayEditor, {
  NEW_IMPORTANT_DAY,
} from '../../src/components/important-days/ImportantDayEditor';
import { isValidDate } from '../../src/dates/calendarDate';
import { useImportantDay } from '../../src/hooks/useImportantDays';

export default function ImportantDayFormScreen() {
  const { id, date } = useLocalSearchParams();
  const importantDayQuery = useImportantDay(id);

  if (id === undefined) {
    return (
      <ImportantDayEditor
        importantDay={isValidDate(date) ? { ...NEW_IMPORTANT_DAY, date } : NEW_IMPORTANT_DAY}
      />
    );
  }
  return (
    <QueryBoundary query={importantDayQuery} Frame={StackScreen}>
      {(importantDay) => <ImportantDayEditor importantDay={importantDay} />}
    </QueryBoundary>
  );
}
