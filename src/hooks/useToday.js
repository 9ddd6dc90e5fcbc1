import isEqual from 'lodash/isEqual';
import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';
import { addDays } from '../dates/calendarDate';
import { toDateParts } from '../dates/dateEntry';
import { getStartOfDay, getToday } from '../dates/timeZone';
import { useDependencies } from '../dependencies';

// No event reports a change of the time zone or the clock while the app is in the foreground.
const MAX_CHECK_INTERVAL_MS = 30_000;

const LocalDayContext = createContext(null);

function readLocalDay(clock) {
  return { today: getToday(clock), timeZone: clock.getTimeZone() };
}

/** Provides today's date, and updates it at midnight, on resume and after a time zone change. */
export function TodayProvider({ children }) {
  const { clock } = useDependencies();
  const [localDay, setLocalDay] = useState(() => readLocalDay(clock));

  useEffect(() => {
    let timerId;
    function checkLocalDay() {
      const currentDay = readLocalDay(clock);
      setLocalDay((previousDay) => (isEqual(previousDay, currentDay) ? previousDay : currentDay));

      const midnight = getStartOfDay(addDays(currentDay.today, 1), currentDay.timeZone);
      clearTimeout(timerId);
      timerId = setTimeout(
        checkLocalDay,
        Math.min(midnight - clock.getNow(), MAX_CHECK_INTERVAL_MS),
      );
    }

    checkLocalDay();
    const subscription = AppState.addEventListener('change', checkLocalDay);
    return () => {
      clearTimeout(timerId);
      subscription.remove();
    };
  }, [clock]);

  return <LocalDayContext value={localDay}>{children}</LocalDayContext>;
}

export function useToday() {
  return useContext(LocalDayContext).today;
}

export function useTimeZone() {
  return useContext(LocalDayContext).timeZone;
}

/** State for a date field that shows today, also across midnight, until the user changes it. */
export function useTodayDateParts() {
  const today = useToday();
  const [changedParts, setChangedParts] = useState(null);
  const todayParts = useMemo(() => toDateParts(today), [today]);
  return [changedParts ?? todayParts, setChangedParts];
}
