import { useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PART_NAMES_BY_ORDER, isEmptyDateParts, readDateParts } from '../../dates/dateEntry';
import { readDateText } from '../../dates/dateText';
import { useFocusWithin } from '../../hooks/useFocusWithin';
import { usePreferences } from '../../hooks/usePreferences';
import { RADII } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import AppText from './AppText';
import DatePickerButton from './DatePickerButton';
import Field from './Field';
import InputBox from './InputBox';

/**
 * The app's one date input. `value` is `{day, month, year}` as typed; read it with
 * `readDateParts`. The field spells out the date, in a box together with `summary` if there is one.
 * `onComplete` runs when the user finishes a valid date in the last input.
 */
export default function DateField({
  ref,
  label,
  value,
  onChange,
  onComplete,
  error,
  summary,
  isBirthDate = false,
  yearUnknown = false,
  autoFocus = false,
}) {
  const { t } = useTranslation();
  const colors = useColors();
  const { dateOrder, dateFormatter } = usePreferences();
  const inputsRef = useRef({});
  const { hasFocus, focusProps } = useFocusWithin();
  // The error of an unreadable paste, which applies only to the `value` that it left unchanged.
  const [failedPaste, setFailedPaste] = useState(null);
  const pasteError = failedPaste?.value === value ? failedPaste.error : null;

  const partNames = PART_NAMES_BY_ORDER[dateOrder].filter(
    (name) => name !== 'year' || !yearUnknown,
  );
  const reading = readDateParts(value, { yearUnknown });
  const isReadingErrorHidden = isEmptyDateParts(value) || (hasFocus && reading.error?.isIncomplete);
  const visibleError = pasteError ?? error ?? (isReadingErrorHidden ? null : reading.error);
  const spelledDate =
    reading.date && !visibleError
      ? dateFormatter.formatDate(reading.date, yearUnknown ? 'monthDay' : 'long')
      : null;

  useImperativeHandle(ref, () => ({
    focus: () => inputsRef.current[partNames.find((name) => !value[name]) ?? partNames[0]].focus(),
  }));

  function changeParts(parts) {
    setFailedPaste(null);
    onChange(parts);
  }

  function focusNextInput(partName, parts) {
    const nextPartName = partNames[partNames.indexOf(partName) + 1];
    if (nextPartName) {
      inputsRef.current[nextPartName].focus();
      return;
    }
    if (readDateParts(parts, { yearUnknown }).date) onComplete?.();
  }

  function handleChangeText(partName, text) {
    const { monthNames } = dateFormatter;
    const result = readDateText(text, {
      partName,
      previousText: value[partName],
      order: dateOrder,
      monthNames,
    });
    if (result.error) {
      setFailedPaste({ error: result.error, value });
      return;
    }
    const parts = { ...value, ...result.changedParts };
    changeParts(parts);
    if (result.isPartComplete) focusNextInput(partName, parts);
  }

  function handleKeyPress(partName, key) {
    const previousPartName = partNames[partNames.indexOf(partName) - 1];
    if (key === 'Backspace' && value[partName] === '' && previousPartName) {
      inputsRef.current[previousPartName].focus();
    }
  }

  return (
    <Field label={label} note={summary ? null : spelledDate} error={visibleError}>
      <View style={styles.inputs}>
        {partNames.map((partName, index) => (
          <View key={partName} style={[styles.part, partName === 'year' && styles.yearPart]}>
            <InputBox
              ref={(input) => {
                inputsRef.current[partName] = input;
              }}
              aria-label={t('dates.field.partLabel', { label, part: t(`dates.field.${partName}`) })}
              placeholder={t(`dates.field.placeholders.${partName}`)}
              value={value[partName]}
              isInvalid={Boolean(visibleError)}
              inputMode="numeric"
              autoComplete="off"
              autoFocus={autoFocus && index === 0}
              selectTextOnFocus
              maxFontSizeMultiplier={1.4}
              onChangeText={(text) => handleChangeText(partName, text)}
              onKeyPress={({ nativeEvent }) => handleKeyPress(partName, nativeEvent.key)}
              onSubmitEditing={() => focusNextInput(partName, value)}
              {...focusProps}
              style={styles.input}
            />
            <AppText
              variant="caption"
              color="textMuted"
              align="center"
              maxFontSizeMultiplier={1.4}
              aria-hidden
            >
              {t(`dates.field.${partName}`)}
            </AppText>
          </View>
        ))}
        {/* A native picker always shows a year. */}
        {!yearUnknown && (
          <DatePickerButton
            label={label}
            date={reading.date}
            isBirthDate={isBirthDate}
            onSelect={changeParts}
          />
        )}
      </View>
      {spelledDate && summary && (
        <View accessible style={[styles.summary, { backgroundColor: colors.tints.accent }]}>
          <AppText variant="labelStrong" color="accent">
            {spelledDate}
          </AppText>
          <AppText variant="label" color="accent">
            {summary}
          </AppText>
        </View>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  inputs: { flexDirection: 'row', alignItems: 'flex-start', gap: 8 },
  part: { flex: 2, gap: 3 },
  yearPart: { flex: 3 },
  input: { paddingHorizontal: 4, textAlign: 'center' },
  summary: { paddingHorizontal: 14, paddingVertical: 10, borderRadius: RADII.input },
});
