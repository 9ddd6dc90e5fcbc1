import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import DatePickerSheet from '../components/common/DatePickerSheet';

// The pickers run in UTC at noon: in local time, historic offsets shift old dates by a day.
function toPickerValue(date) {
  return new Date(`${date}T12:00:00Z`);
}

function fromPickerValue(value) {
  return value.toISOString().slice(0, 10);
}

function getPickerOptions(date, minDate, maxDate) {
  return {
    mode: 'date',
    timeZoneName: 'UTC',
    value: toPickerValue(date),
    // Android needs both bounds: with only maximumDate, it stops at 1970.
    minimumDate: toPickerValue(minDate),
    maximumDate: toPickerValue(maxDate),
  };
}

function AndroidDatePicker({ date, minDate, maxDate, weekStart, startsOnYear, onSelect, onClose }) {
  const handleValueChange = useEffectEvent((_event, value) => onSelect(fromPickerValue(value)));
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...getPickerOptions(date, minDate, maxDate),
      firstDayOfWeek: weekStart,
      startOnYearSelection: startsOnYear,
      onValueChange: handleValueChange,
      onDismiss: onClose,
      onError: onClose,
    }),
  );

  useEffect(() => {
    openDialog();
  }, []);

  return null;
}

function IosDatePicker({ title, date, minDate, maxDate, onSelect, onClose }) {
  const [selectedDate, setSelectedDate] = useState(date);

  return (
    <DatePickerSheet title={title} onConfirm={() => onSelect(selectedDate)} onClose={onClose}>
      <DateTimePicker
        {...getPickerOptions(selectedDate, minDate, maxDate)}
        display="spinner"
        testID="native-date-picker"
        style={styles.spinner}
        onValueChange={(_event, value) => setSelectedDate(fromPickerValue(value))}
      />
    </DatePickerSheet>
  );
}

/** Opens when mounted. The parent unmounts it in `onSelect(date)` and in `onClose()`. */
export default function NativeDatePicker(props) {
  return Platform.OS === 'android' ? (
    <AndroidDatePicker {...props} />
  ) : (
    <IosDatePicker {...props} />
  );
}

const styles = StyleSheet.create({
  spinner: { alignSelf: 'center' },
});
