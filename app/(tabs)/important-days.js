import { router, useLocalSearchParams } from 'expo-router';
import QueryBoundary from '../../src/components/common/QueryBoundary';
import EmptyImportantDays from '../../src/components/important-days/EmptyImportantDays';
import ImportantDayList from '../../src/components/important-days/ImportantDayList';
import ImportantDaysTabFrame from '../../src/components/important-days/ImportantDaysTabFrame';
import { useImportantDays } from '../../src/hooks/useImportantDays';

export default function ImportantDaysScreen() {
  const params = useLocalSearchParams();
  const importantDaysQuery = useImportantDays();

  return (
    <QueryBoundary query={importantDaysQuery} Frame={ImportantDaysTabFrame}>
      {(importantDays) =>
        importantDays.length === 0 ? (
          <EmptyImportantDays />
        ) : (
          <ImportantDayList
            importantDays={importantDays}
            period={params.period === 'past' ? 'past' : 'upcoming'}
            onChangePeriod={(period) => router.setParams({ period })}
          />
        )
      }
    </QueryBoundary>
  );
}
