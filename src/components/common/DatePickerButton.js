import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { toDateParts } from '../../dates/dateEntry';
import { useDependencies } from '../../dependencies';
import { usePreferences } from '../../hooks/usePreferences';
import { useToday } from '../../hooks/useToday';
import { RADII, SIZES } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import Icon from './Icon';
import Touchable from './Touchable';

// The range of Android's picker, which can crash on a value outside it. Other dates are typed.
const MIN_PICKER_DATE = '1900-01-01';
const MAX_PICKER_DATE = '2100-12-31';

function getPickerRange({ date, today, isBirthDate }) {
  const maxDate = isBirthDate ? today : MAX_PICKER_DATE;
  const isInRange = date !== null && date >= MIN_PICKER_DATE && date <= maxDate;
  return { date: isInRange ? date : today, minDate: MIN_PICKER_DATE, maxDate };
}

/** Opens the device's picker at `date`, and passes the chosen date parts to `onSelect`. */
export default function DatePickerButton({ label, date, isBirthDate, onSelect }) {
  const { t } = useTranslation();
  const colors = useColors();
  const today = useToday();
  const { weekStart } = usePreferences();
  const { DatePicker } = useDependencies();
  const [isOpen, setIsOpen] = useState(false);

  function openPicker() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function handleSelect(selectedDate) {
    setIsOpen(false);
    onSelect(toDateParts(selectedDate));
  }

  return (
    <>
      <Touchable
        aria-label={t('dates.field.openPicker', { label })}
        onPress={openPicker}
        style={[styles.button, { backgroundColor: colors.tints.accent }]}
      >
        <Icon name="calendar-outline" color="accent" />
      </Touchable>
      {isOpen && (
        <DatePicker
          {...getPickerRange({ date, today, isBirthDate })}
          title={label}
          weekStart={weekStart}
          startsOnYear={isBirthDate && date === null}
          onSelect={handleSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.control,
    height: SIZES.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.input,
  },
});
