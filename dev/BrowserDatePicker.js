import { useState } from 'react';
import { useColorScheme } from 'react-native';
import DatePickerSheet from '../src/components/common/DatePickerSheet';
import { RADII } from '../src/theme/metrics';
import { TEXT_VARIANTS } from '../src/theme/typography';
import { useColors } from '../src/theme/useColors';

/** Stands in for the native date picker, which draws nothing in a browser. */
export default function BrowserDatePicker({ title, date, minDate, maxDate, onSelect, onClose }) {
  const colors = useColors();
  const colorScheme = useColorScheme();
  const [selectedDate, setSelectedDate] = useState(date);

  return (
    <DatePickerSheet
      title={title}
      onConfirm={() => onSelect(selectedDate || date)}
      onClose={onClose}
    >
      <input
        type="date"
        aria-label={title}
        value={selectedDate}
        min={minDate}
        max={maxDate}
        onChange={(event) => setSelectedDate(event.target.value)}
        style={{
          colorScheme,
          padding: 16,
          border: `1px solid ${colors.inputBorder}`,
          borderRadius: RADII.input,
          background: colors.surface,
          font: `16px ${TEXT_VARIANTS.body.fontFamily}`,
        }}
      />
    </DatePickerSheet>
  );
}
