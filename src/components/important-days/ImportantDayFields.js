import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IMPORTANT_DAY_TYPES, isYearlyByDefault } from '../../services/importantDays';
import Chip from '../common/Chip';
import DateField from '../common/DateField';
import Field from '../common/Field';
import SwitchRow from '../common/SwitchRow';
import TextField from '../common/TextField';
import { TILES_BY_IMPORTANT_DAY_TYPE } from '../entries/entryTiles';

function TypeField({ value, onChange }) {
  const { t } = useTranslation();
  return (
    <Field label={t('importantDays.editor.type')}>
      <View role="radiogroup" style={styles.types}>
        {IMPORTANT_DAY_TYPES.map((type) => (
          <Chip
            key={type}
            icon={TILES_BY_IMPORTANT_DAY_TYPE[type].icon}
            iconColor={TILES_BY_IMPORTANT_DAY_TYPE[type].tone}
            label={t(`importantDays.types.${type}`)}
            isSelected={type === value}
            onPress={() => onChange(type)}
          />
        ))}
      </View>
    </Field>
  );
}

export default function ImportantDayFields({ values, onChange, fields, isNew }) {
  const { t } = useTranslation();
  const { getFieldProps, focusField } = fields;
  // The type sets the repetition of a new day until the user sets it.
  const [isRepetitionChosen, setIsRepetitionChosen] = useState(!isNew);

  function handleChangeType(type) {
    onChange(isRepetitionChosen ? { type } : { type, repeatsYearly: isYearlyByDefault(type) });
  }

  function handleChangeRepetition(repeatsYearly) {
    setIsRepetitionChosen(true);
    onChange({ repeatsYearly });
  }

  return (
    <>
      <TextField
        {...getFieldProps('title')}
        label={t('importantDays.editor.title')}
        placeholder={t('importantDays.editor.titlePlaceholder')}
        value={values.title}
        onChangeText={(title) => onChange({ title })}
        autoFocus={isNew}
        onSubmitNext={() => focusField('date')}
      />
      <TypeField value={values.type} onChange={handleChangeType} />
      <DateField
        {...getFieldProps('date')}
        label={t('importantDays.editor.date')}
        value={values.dateParts}
        onChange={(dateParts) => onChange({ dateParts })}
      />
      <View>
        <SwitchRow
          label={t('importantDays.editor.hasEndDate')}
          value={values.hasEndDate}
          onChange={(hasEndDate) => onChange({ hasEndDate })}
        />
        {values.hasEndDate && (
          <DateField
            {...getFieldProps('endDate')}
            label={t('importantDays.editor.endDate')}
            value={values.endDateParts}
            onChange={(endDateParts) => onChange({ endDateParts })}
          />
        )}
        <SwitchRow
          label={t('importantDays.editor.repeatsYearly')}
          value={values.repeatsYearly}
          onChange={handleChangeRepetition}
        />
        <SwitchRow
          label={t('importantDays.starred')}
          value={values.starred}
          onChange={(starred) => onChange({ starred })}
        />
      </View>
      <TextField
        {...getFieldProps('note')}
        multiline
        label={t('importantDays.editor.note')}
        placeholder={t('importantDays.editor.notePlaceholder')}
        value={values.note}
        onChangeText={(note) => onChange({ note })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  types: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
