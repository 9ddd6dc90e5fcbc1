import mapValues from 'lodash/mapValues';
import { useCallback, useMemo } from 'react';
import { PanResponder, StyleSheet } from 'react-native';
import Calendar from 'react-native-calendars/src/calendar';
import { getMonthRange } from '../../dates/calendarDate';
import { usePreferences } from '../../hooks/usePreferences';
import Card from '../common/Card';
import DayCell from './DayCell';
import MonthHeader from './MonthHeader';

const SWIPE_START_DISTANCE = 16;
const SWIPE_DISTANCE = 48;
const GRID_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

// The library's own swipe also claims vertical drags, which stops the agenda from scrolling.
function createSwipeResponder(onShiftMonth) {
  return PanResponder.create({
    onMoveShouldSetPanResponder: (_event, { dx, dy }) =>
      Math.abs(dx) > SWIPE_START_DISTANCE && Math.abs(dx) > 2 * Math.abs(dy),
    onPanResponderRelease: (_event, { dx }) => {
      if (Math.abs(dx) >= SWIPE_DISTANCE) onShiftMonth(dx < 0 ? 1 : -1);
    },
  });
}

// The library's header has English names of its own and unlabelled arrows.
function EmptyHeader() {
  return null;
}

/** Shows the month of `selectedDate`. `dotTonesByDate` has every day of that month. */
export default function MonthGrid({ selectedDate, dotTonesByDate, onSelectDate, onShiftMonth }) {
  const { weekStart } = usePreferences();
  const { firstDate } = getMonthRange(selectedDate);
  const swipeResponder = useMemo(() => createSwipeResponder(onShiftMonth), [onShiftMonth]);
  const handleDayPress = useCallback((day) => onSelectDate(day.dateString), [onSelectDate]);

  return (
    <Card testID="month-grid" style={styles.card} {...swipeResponder.panHandlers}>
      <MonthHeader date={selectedDate} onShiftMonth={onShiftMonth} />
      <Calendar
        // The library reads `current` only when it mounts.
        key={firstDate}
        current={firstDate}
        firstDay={weekStart}
        hideExtraDays
        disableMonthChange
        customHeader={EmptyHeader}
        dayComponent={DayCell}
        markedDates={mapValues(dotTonesByDate, (tones, date) => ({
          tones,
          isSelected: date === selectedDate,
        }))}
        onDayPress={handleDayPress}
        theme={GRID_THEME}
        style={styles.grid}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 6, paddingBottom: 10 },
  grid: { paddingLeft: 0, paddingRight: 0 },
});
