import { useLocalSearchParams } from 'expo-router';
import QueryBoundary from '../../src/components/common/QueryBoundary';
import StackScreen from '../../src/components/common/StackScreen';
import ImportantDayDetail from '../../src/components/important-days/ImportantDayDetail';
import { useImportantDay } from '../../src/hooks/useImportantDays';

export default function ImportantDayDetailScreen() {
  const { id } = useLocalSearchParams();
  const importantDayQuery = useImportantDay(id);

  return (
    <QueryBoundary query={importantDayQuery} Frame={StackScreen}>
      {(importantDay) => <ImportantDayDetail importantDay={importantDay} />}
    </QueryBoundary>
  );
}
